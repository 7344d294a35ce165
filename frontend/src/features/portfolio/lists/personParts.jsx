// What a person's row has, both in the table and on a phone.
import { useNavigation } from '@react-navigation/native';
import { IconButton, Pill, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { InvitePill, StayPill } from '../../stays';

/** An invite that waits matters most, except in tonight's list. */
export function Standing({ person, stay, today, isTonight }) {
  const { t } = useText();
  if (person.inviteState !== 'accepted' && !isTonight) return <InvitePill state={person.inviteState} />;
  if (stay) return <StayPill stay={stay} today={today} />;
  return <Pill label={t(`portfolio.people.without.${person.role}`)} />;
}

/** For a resident with no room. The form finds them by their address. */
export function BookButton({ person: { name, email, role, inviteState, stays } }) {
  const { t } = useText();
  const navigation = useNavigation();
  if (stays.length > 0 || !email || role !== 'resident' || inviteState === 'deactivated') return null;
  return (
    <IconButton
      icon="calendar-plus"
      label={t('portfolio.people.book', { name })}
      onPress={() => navigation.navigate('Invite', { name, email })}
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
