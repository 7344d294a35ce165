// What a person's row has, both in the table and on a phone.
import { useNavigation } from '@react-navigation/native';
import { IconButton, Pill, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { bookingParams } from '../../../services/people';
import { InvitePill, StayPill } from '../../stays';

/** An invite that waits matters most, except in tonight's list. */
export function Standing({ person, stay, today, isTonight }) {
  const { t } = useText();
  if (person.inviteState !== 'accepted' && !isTonight) return <InvitePill state={person.inviteState} />;
  if (stay) return <StayPill stay={stay} today={today} />;
  return <Pill label={t(`portfolio.people.without.${person.role}`)} />;
}

/** For a resident with no room. */
export function BookButton({ person }) {
  const { t } = useText();
  const navigation = useNavigation();
  const booking = bookingParams(person);
  if (person.stays.length > 0 || !booking) return null;
  return (
    <IconButton
      icon="calendar-plus"
      label={t('portfolio.people.book', { name: person.name })}
      onPress={() => navigation.navigate('Invite', booking)}
    />
  );
}

export function Headcount({ name, people, unconfirmed }) {
  const { t } = useText();
  return (
    <Row wrap gap={10} style={{ rowGap: 0 }}>
      <Text weight="semibold" heading={2}>
        {name}
      </Text>
      <Text variant="secondary">{t('portfolio.people.count', { count: people })}</Text>
      {unconfirmed > 0 && (
        <Text variant="secondary" weight="semibold" tone="amber">
          {t('portfolio.people.unconfirmed', { total: unconfirmed })}
        </Text>
      )}
    </Row>
  );
}
