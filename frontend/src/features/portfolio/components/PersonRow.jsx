import { useNavigation } from '@react-navigation/native';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { Avatar, Checkbox, IconButton, ListRow, Pill, Row, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { InviteActions, InvitePill, StayPill } from '../../stays';

const UNDER_THE_NAME = { paddingLeft: 64, paddingRight: 12, paddingBottom: 12 };

function Standing({ person, stay, today }) {
  const { t } = useText();
  if (person.inviteState !== 'accepted') return <InvitePill state={person.inviteState} />;
  if (stay) return <StayPill stay={stay} today={today} />;
  return <Pill label={t(`portfolio.people.without.${person.role}`)} />;
}

export function PersonRow({ person, today, isStaff, selection }) {
  const { t, format } = useText();
  const navigation = useNavigation();
  const { name, stays } = person;
  const stay = stays.find(({ end }) => end >= today) ?? stays.at(-1);
  const describe = (each) => `${placeName(each)} · ${format.period(each.start, each.end)}`;

  if (selection.isOn) {
    return stays.map((each) => (
      <Checkbox
        key={each.id}
        label={name}
        hint={describe(each)}
        value={selection.has(each.id)}
        onChange={() => selection.toggle(each.id)}
        style={{ paddingHorizontal: 16, paddingVertical: 6 }}
      />
    ));
  }
  return (
    <Stack gap={0}>
      <Row gap={0}>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={stays.map(describe).join('\n')}
          trailing={<Standing {...{ person, stay, today }} />}
          chevron={false}
          onPress={stay && (() => navigation.navigate('Stay', { stayId: stay.id }))}
          style={{ flex: 1, paddingVertical: 10 }}
        >
          <Text variant="caption">{dotted([person.email, isStaff && person.companyName])}</Text>
        </ListRow>
        {!stay && person.role === 'resident' && person.inviteState !== 'deactivated' && (
          <IconButton
            icon="calendar-plus"
            label={t('portfolio.people.book', { name })}
            onPress={() => navigation.navigate('Invite', { name, email: person.email })}
          />
        )}
        {isStaff && (
          <IconButton
            icon="account-cog-outline"
            label={`${t('stays.account')}: ${name}`}
            onPress={() => navigation.navigate('AdminPerson', { userId: person.id })}
          />
        )}
      </Row>
      {(isStaff || person.role === 'resident') && (
        <InviteActions invite={person} name={name} style={UNDER_THE_NAME} />
      )}
    </Stack>
  );
}
