import { useState } from 'react';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListCard,
  ListRow,
  QueryState,
  Row,
  Screen,
  Text,
  useAttempt,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { copyText } from '../../../platform/device/clipboard';
import { useErasePerson, useIssueCode, useRecord, useSaveRecord } from '../../../services/admin';
import { downloadFile } from '../../../services/server/downloads';
import { usePersonStays } from '../../../services/portfolio';
import { PersonStays } from '../../people';
import { InviteActions, InvitePill } from '../../stays';
import { ActionRow } from '../components/ActionRow';
import { EditRow } from '../components/EditRow';
import { describeAccount } from '../components/AccountRow';
import { PersonDialog } from '../components/RecordDialogs';

function HandedCode({ code, link, expiresAt }) {
  const attempt = useAttempt();
  const { t, format } = useText();
  return (
    <Card tone="green" style={{ gap: 4 }}>
      <Text variant="label" tone="green" align="center">
        {t('admin.person.code')}
      </Text>
      <Text variant="code" align="center" selectable role="status">
        {code}
      </Text>
      <Text align="center">{t('admin.person.codeHint', { time: format.dayAndTime(expiresAt) })}</Text>
      <Button
        variant="outline"
        icon="link-variant"
        label={t('admin.person.copyLink')}
        onPress={() => attempt(copyText(link), t('admin.person.linkCopied'))}
      />
      <Text variant="secondary" align="center">
        {t('admin.person.linkHint')}
      </Text>
    </Card>
  );
}

function Account({ person, navigation }) {
  const { t } = useText();
  const { id, name, deactivatedAt } = person;
  const save = useSaveRecord('users', id);
  const issueCode = useIssueCode(id);
  const erase = useErasePerson(id);
  const stays = usePersonStays(id);
  const hasOpenStay = stays.items.some(({ status }) => status !== 'closed');
  const erasing = { icon: 'delete-forever-outline', title: t('admin.person.erase') };
  const [handedCode, setHandedCode] = useState(null);

  return (
    <>
      <ListCard>
        <ListRow leading={<Avatar name={name} />} title={name} subtitle={describeAccount(person, t)}>
          <Row>
            <InvitePill state={person.inviteState} />
          </Row>
          <InviteActions invite={person} name={name} style={{ marginTop: 8 }} />
        </ListRow>
      </ListCard>
      {person.role === 'resident' && <PersonStays query={stays} />}
      <ListCard>
        <EditRow dialog={PersonDialog} person={person} />
        <ListRow
          icon="clipboard-text-outline"
          title={t('stays.person.cases')}
          onPress={() => navigation.navigate('Person', { userId: id })}
        />
        {person.role === 'resident' && (
          <ListRow
            icon="message-text-outline"
            title={t('admin.person.message')}
            onPress={() => navigation.navigate('Thread', { userId: id })}
          />
        )}
        <ActionRow
          icon="download-outline"
          title={t('admin.person.export')}
          run={() => downloadFile(`/users/${id}/export.zip`, { name: `${name}.zip` })}
        />
        {!deactivatedAt && Boolean(person.email) && (
          <ActionRow
            icon="form-textbox-password"
            title={t('admin.person.issueCode')}
            question={t('admin.person.codeQuestion', { name })}
            run={async () => setHandedCode(await issueCode.run())}
          />
        )}
      </ListCard>
      {handedCode && !deactivatedAt && <HandedCode {...handedCode} />}
      <ListCard>
        <ActionRow
          icon={deactivatedAt ? 'account-check-outline' : 'account-off-outline'}
          title={deactivatedAt ? t('admin.person.reactivate') : t('admin.person.deactivate')}
          question={!deactivatedAt && t(`admin.person.deactivateQuestions.${person.role}`, { name })}
          danger={!deactivatedAt}
          run={() => save.run({ deactivated: !deactivatedAt })}
          done={
            deactivatedAt ? t('admin.person.reactivated', { name }) : t('admin.person.deactivated', { name })
          }
        />
        {hasOpenStay ? (
          <ListRow {...erasing} subtitle={t('errors.stay_open')} />
        ) : (
          <ActionRow
            danger
            {...erasing}
            question={t('admin.person.eraseQuestion', { name })}
            run={erase.run}
          />
        )}
      </ListCard>
    </>
  );
}

export function AccountScreen({ route, navigation }) {
  const { t } = useText();
  const query = useRecord('users', route.params.userId);
  return (
    <Screen title={t('admin.person.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(person) =>
          person.erasedAt ? (
            <EmptyState
              tone="neutral"
              icon="account-off-outline"
              title={t('errors.person_erased')}
              action={{ label: t('ui.back'), variant: 'outline', onPress: navigation.goBack }}
            />
          ) : (
            <Account key={person.id} person={person} navigation={navigation} />
          )
        }
      </QueryState>
    </Screen>
  );
}
