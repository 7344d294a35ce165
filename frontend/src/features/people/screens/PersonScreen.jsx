import { dotted } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import {
  Avatar,
  Card,
  ListCard,
  ListRow,
  PhoneLink,
  QueryState,
  Row,
  Screen,
  ShortList,
  Stack,
  Text,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { bookingParams, usePerson, usePersonCases } from '../../../services/people';
import { usePersonStays } from '../../../services/portfolio';
import { CaseRow } from '../../cases';
import { InviteActions, InvitePill } from '../../stays';
import { ContactDetailsDialog } from '../components/ContactDetails';
import { PersonStays } from '../components/PersonStays';

function Profile({ person }) {
  const { t } = useText();
  const { name, email, phone, role, companyName, inviteState, erasedAt } = person;
  return (
    <Card>
      <Row gap={12} wrap align="flex-start">
        <Avatar name={name} size={56} />
        <Stack gap={2} needs={180}>
          <Text variant="section">{name}</Text>
          <Text variant="secondary">{dotted([t(`auth.roles.${role}`), companyName])}</Text>
          {Boolean(email) && !erasedAt && (
            <Text variant="secondary" selectable>
              {email}
            </Text>
          )}
          <PhoneLink phone={phone} name={name} />
        </Stack>
      </Row>
      {inviteState !== 'accepted' && <InvitePill state={inviteState} />}
      <InviteActions invite={person} name={name} />
    </Card>
  );
}

function Actions({ person, navigation }) {
  const { t } = useText();
  const isStaff = useSession().user.role === 'staff';
  const [isEditing, setEditing] = useState(false);
  const booking = bookingParams(person);
  const open = (screen) => () => navigation.navigate(screen, { userId: person.id });
  return (
    <>
      <ListCard>
        <ListRow
          icon="pencil-outline"
          tone="neutral"
          title={t('stays.person.edit')}
          onPress={() => setEditing(true)}
        />
        {booking && (
          <ListRow
            icon="calendar-plus"
            title={t('portfolio.people.book', { name: person.name })}
            onPress={() => navigation.navigate('Invite', booking)}
          />
        )}
        {isStaff && person.role === 'resident' && (
          <ListRow
            icon="message-text-outline"
            tone="blue"
            title={t('admin.person.message')}
            onPress={open('Thread')}
          />
        )}
        {isStaff && (
          <ListRow
            icon="account-cog-outline"
            tone="neutral"
            title={t('stays.account')}
            onPress={open('AdminPerson')}
          />
        )}
      </ListCard>
      {isEditing && <ContactDetailsDialog person={person} onClose={() => setEditing(false)} />}
    </>
  );
}

export function PersonScreen({ route, navigation }) {
  const { t } = useText();
  const { userId } = route.params;
  const queries = [usePerson(userId), usePersonStays(userId), usePersonCases(userId)];
  const [query, stays, cases] = queries;
  return (
    <Screen
      title={t('stays.person.title')}
      onRefresh={() => Promise.all(queries.map(({ refetch }) => refetch()))}
    >
      <QueryState query={query}>
        {(person) => (
          <>
            <Profile person={person} />
            {!person.erasedAt && <Actions person={person} navigation={navigation} />}
            {person.role === 'resident' && <PersonStays query={stays} />}
            <ShortList
              title={t('stays.person.cases')}
              query={cases}
              none={t('stays.person.noCases')}
              renderItem={(item) => (
                <CaseRow
                  key={item.id}
                  item={item}
                  onPress={() => navigation.navigate('Case', { id: item.id })}
                />
              )}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
