import { useNavigation } from '@react-navigation/native';
import { dotted } from '@tenant-housing/common/text/names';
import { Icon, IconButton, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { ArrivalButtons, InviteActions, StayPill } from '../../stays';
import { PersonLink, PhoneCell, useStayColumns } from './columns';
import { BookButton, Headcount, Standing } from './personParts';
import { Table } from './Table';

/** One row for each of a person's stays, and one for a person without any. */
function rowsOf(person) {
  if (person.headcount) return person;
  const [stay, ...further] = person.stays;
  return [
    { id: person.id, person, stay },
    ...further.map((later) => ({ id: later.id, person, stay: later, isFurther: true })),
  ];
}

function Name({ person, isFurther, isStaff }) {
  const caption = dotted([person.email, isStaff && person.companyName]);
  if (isFurther) {
    return (
      <Row gap={4} style={{ maxWidth: '100%' }}>
        <Icon name="arrow-right-bottom" size={16} />
        <Text variant="secondary" numberOfLines={1}>
          {person.name}
        </Text>
      </Row>
    );
  }
  return (
    <>
      <PersonLink userId={person.id} name={person.name} />
      {Boolean(caption) && (
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </>
  );
}

function Actions({ person, isStaff }) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Row wrap gap={0} justify="flex-end" style={{ alignSelf: 'stretch' }}>
      {(isStaff || person.role === 'resident') && (
        <InviteActions compact invite={person} name={person.name} />
      )}
      <BookButton person={person} />
      {isStaff && (
        <IconButton
          icon="account-cog-outline"
          label={`${t('stays.account')}: ${person.name}`}
          onPress={() => navigation.navigate('AdminPerson', { userId: person.id })}
        />
      )}
    </Row>
  );
}

export function PeopleTable({ items, isStaff, isTonight, today, selection, ...table }) {
  const { t } = useText();
  const { select, details } = useStayColumns(selection);
  const columns = [
    ...select,
    {
      title: t('portfolio.columns.name'),
      sort: 'name',
      flex: 19,
      cell: (row) => <Name {...row} isStaff={isStaff} />,
    },
    {
      title: t('stays.person.phone'),
      flex: 16,
      cell: ({ person, isFurther }) => !isFurther && <PhoneCell phone={person.phone} name={person.name} />,
    },
    ...details,
    {
      title: t('portfolio.columns.status'),
      flex: 19,
      cell: ({ person, stay, isFurther }) =>
        isFurther ? <StayPill {...{ stay, today }} /> : <Standing {...{ person, stay, today, isTonight }} />,
    },
    isTonight
      ? { flex: 26, cell: ({ stay }) => stay && <ArrivalButtons stay={stay} style={{ maxWidth: '100%' }} /> }
      : {
          width: isStaff ? 104 : 88,
          cell: ({ person, isFurther }) => !isFurther && <Actions {...{ person, isStaff }} />,
        },
  ];
  return (
    <Table
      {...table}
      label={t('portfolio.lists.people')}
      columns={columns}
      items={items.flatMap(rowsOf)}
      spanning={({ headcount }) => headcount && <Headcount {...headcount} />}
    />
  );
}
