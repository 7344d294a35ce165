import { useNavigation } from '@react-navigation/native';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { useWindowDimensions, View } from 'react-native';
import {
  Avatar,
  Checkbox,
  IconButton,
  ListRow,
  Pill,
  Row,
  Stack,
  Text,
  useIsWide,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useTextScale } from '../../../platform/layout/textScale';
import { TARGET } from '../../../styles/layout';
import { InviteActions, InvitePill, StayPill } from '../../stays';

const TABLE_FITS_FROM = 1240;
const UNDER_THE_NAME = { paddingLeft: 64, paddingRight: 12, paddingBottom: 12 };

function Standing({ person, stay, today }) {
  const { t } = useText();
  if (person.inviteState !== 'accepted') return <InvitePill state={person.inviteState} />;
  if (stay) return <StayPill stay={stay} today={today} />;
  return <Pill label={t(`portfolio.people.without.${person.role}`)} />;
}

/** Where they fit, the rows line up as a table: room, dates, and then `children`. */
function Columns({ stays, children }) {
  const { format } = useText();
  return (
    <Row gap={12} style={{ width: '66%' }}>
      <Stack gap={2} style={{ flex: 7 }}>
        {stays.map((stay) => (
          <Row key={stay.id} gap={12}>
            <Text weight="medium" style={{ flex: 3 }}>
              {placeName(stay)}
            </Text>
            <Text color="secondary" style={{ flex: 4 }}>
              {format.fullPeriod(stay.start, stay.end)}
            </Text>
          </Row>
        ))}
      </Stack>
      <View style={{ flex: 3 }}>{children}</View>
    </Row>
  );
}

export function PersonRow({ person, today, isStaff, selection }) {
  const { t, format } = useText();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isTable = useWindowDimensions().width >= TABLE_FITS_FROM * useTextScale();
  const { name, stays } = person;
  const stay = stays.find(({ end }) => end >= today) ?? stays.at(-1);
  // A line breaks before the dates rather than inside them.
  const describe = (each) =>
    `${placeName(each)} · ${format.period(each.start, each.end).replaceAll(' ', '\u00a0')}`;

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

  const openPerson = () => navigation.navigate('Person', { userId: person.id });
  const standing = <Standing {...{ person, stay, today }} />;
  const canBook = !stay && person.role === 'resident' && person.inviteState !== 'deactivated';
  return (
    <Stack gap={0}>
      <Row gap={0}>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={!isTable && stays.map(describe).join('\n')}
          trailing={isTable ? <Columns stays={stays}>{standing}</Columns> : standing}
          chevron={false}
          onPress={stay ? () => navigation.navigate('Stay', { stayId: stay.id }) : openPerson}
          style={{ flex: 1, paddingVertical: 10 }}
        >
          <Text variant="caption">{dotted([person.email, isStaff && person.companyName])}</Text>
        </ListRow>
        <View style={isWide && { width: TARGET, marginRight: 8 }}>
          {canBook && (
            <IconButton
              icon="calendar-plus"
              label={t('portfolio.people.book', { name })}
              onPress={() => navigation.navigate('Invite', { name, email: person.email })}
            />
          )}
        </View>
        {isStaff && isWide && (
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
