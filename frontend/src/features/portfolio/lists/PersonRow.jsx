import { useNavigation } from '@react-navigation/native';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { Avatar, Checkbox, IconButton, ListRow, Row, Stack, Text, useCall } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { ArrivalButtons, InviteActions } from '../../stays';
import { BookButton, Standing } from './personParts';

const UNDER_THE_NAME = { paddingLeft: 64, paddingRight: 12, paddingBottom: 12 };

export function PersonRow({ person, today, isStaff, isTonight, selection }) {
  const { format } = useText();
  const navigation = useNavigation();
  const call = useCall(person);
  const { name, phone, stays } = person;
  const stay = stays.find(({ end }) => end >= today) ?? stays.at(-1);
  const describe = (each) =>
    `${dotted([placeName(each), each.project])}\n${format.period(each.start, each.end)}`;
  // The address tells apart those with no room, and shows a slip in an invite that waits.
  const showsAddress = !isTonight && (stays.length === 0 || person.inviteState !== 'accepted');
  const caption = dotted([showsAddress && person.email, isStaff && person.companyName]);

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
          trailing={<Standing {...{ person, stay, today, isTonight }} />}
          needs={150}
          chevron={false}
          onPress={() => navigation.navigate('Person', { userId: person.id })}
          style={{ flex: 1, paddingVertical: 10 }}
        >
          {Boolean(caption) && <Text variant="caption">{caption}</Text>}
        </ListRow>
        {Boolean(phone) && <IconButton icon="phone-outline" color="link" {...call} />}
        <BookButton person={person} />
      </Row>
      {stay && <ArrivalButtons stay={stay} style={UNDER_THE_NAME} />}
      {!isTonight && (isStaff || person.role === 'resident') && (
        <InviteActions invite={person} name={name} style={UNDER_THE_NAME} />
      )}
    </Stack>
  );
}
