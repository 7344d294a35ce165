import { placeName } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import {
  Avatar,
  Banner,
  Card,
  ListCard,
  ListRow,
  QueryState,
  Row,
  Screen,
  ShortList,
  Text,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useErasePerson, useIssueCode, useRecord, useSaveRecord } from '../../../services/admin';
import { downloadFile } from '../../../services/downloads';
import { usePersonStays } from '../../../services/portfolio';
import { useToday } from '../../../services/useToday';
import { InvitePill, StayPill } from '../../stays';
import { ActionRow } from '../components/ActionRow';
import { EditRow } from '../components/EditRow';
import { accountState, roleAndCompany } from '../components/PersonRow';
import { PersonDialog } from '../components/RecordDialogs';

function HandedCode({ code, expiresAt }) {
  const { t, format } = useText();
  return (
    <Card tone="green">
      <Text variant="code" align="center" selectable role="status">
        {code}
      </Text>
      <Text align="center">{t('admin.person.codeHint', { time: format.dayAndTime(expiresAt) })}</Text>
    </Card>
  );
}

function Stays({ userId, navigation }) {
  const { t, format } = useText();
  const today = useToday();
  return (
    <ShortList
      title={t('portfolio.room.stays')}
      query={usePersonStays(userId)}
      none={t('portfolio.people.without.resident')}
      renderItem={(stay) => (
        <ListRow
          key={stay.id}
          title={placeName(stay)}
          subtitle={format.fullPeriod(stay.start, stay.end)}
          trailing={<StayPill stay={stay} today={today} />}
          onPress={() => navigation.navigate('Stay', { stayId: stay.id })}
        />
      )}
    />
  );
}

function Account({ person, navigation }) {
  const { t } = useText();
  const { id, name, deactivatedAt } = person;
  const save = useSaveRecord('users', id);
  const issueCode = useIssueCode(id);
  const erase = useErasePerson(id);
  const [handedCode, setHandedCode] = useState(null);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={`${roleAndCompany(person, t)}\n${person.email}`}
        >
          <Row>
            <InvitePill state={accountState(person)} />
          </Row>
        </ListRow>
      </ListCard>
      {handedCode && !deactivatedAt && <HandedCode {...handedCode} />}
      {person.role === 'resident' && <Stays userId={id} navigation={navigation} />}
      <ListCard>
        <EditRow dialog={PersonDialog} person={person} />
        {person.role === 'resident' && (
          <ListRow
            icon="message-text-outline"
            title={t('admin.person.message')}
            onPress={() => navigation.navigate('Thread', { userId: id })}
          />
        )}
        {!deactivatedAt && (
          <ActionRow
            icon="form-textbox-password"
            title={t('admin.person.issueCode')}
            question={t('admin.person.codeQuestion', { name })}
            run={async () => setHandedCode(await issueCode.run())}
          />
        )}
        <ActionRow
          icon="download-outline"
          title={t('admin.person.export')}
          run={() => downloadFile(`/users/${id}/export.zip`, { name: `${name}.zip` })}
        />
      </ListCard>
      <ListCard>
        <ActionRow
          icon={deactivatedAt ? 'account-check-outline' : 'account-off-outline'}
          title={deactivatedAt ? t('admin.person.reactivate') : t('admin.person.deactivate')}
          question={!deactivatedAt && t('admin.person.deactivateQuestion', { name })}
          danger={!deactivatedAt}
          run={() => save.run({ deactivated: !deactivatedAt })}
          done={t('admin.saved')}
        />
        <ActionRow
          danger
          icon="delete-forever-outline"
          title={t('admin.person.erase')}
          question={t('admin.person.eraseQuestion', { name })}
          run={erase.run}
        />
      </ListCard>
    </>
  );
}

export function PersonScreen({ route, navigation }) {
  const { t } = useText();
  const query = useRecord('users', route.params.userId);
  return (
    <Screen title={t('admin.person.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(person) =>
          person.erasedAt ? (
            <Banner tone="neutral" icon="account-off-outline" message={t('errors.person_erased')} />
          ) : (
            <Account key={person.id} person={person} navigation={navigation} />
          )
        }
      </QueryState>
    </Screen>
  );
}
