import { dotted } from '@tenant-housing/common/text/names';
import {
  Banner,
  Button,
  ListRow,
  PagedList,
  Pill,
  Row,
  Screen,
  Stack,
  Text,
  useAttempt,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useFailedMails, useRetryAllMail, useRetryMail } from '../../../services/admin';

function MailRow({ mail, onOpenPerson }) {
  const { t, format } = useText();
  const attempt = useAttempt();
  const retry = useRetryMail(mail.id);
  const [{ text, params = {} }] = mail.parts;
  const tryAgain = () => attempt(retry.run(), t('admin.mail.retrying'));

  const state =
    mail.status === 'failed' ? (
      <Pill tone="red" icon="alert-circle" label={t('admin.mail.refused')} />
    ) : (
      <Pill tone="amber" icon="clock-outline" label={t('admin.mail.waiting')} />
    );

  return (
    <>
      <ListRow
        title={mail.name}
        subtitle={t(`${text}.title`, format.params(params))}
        trailing={state}
        needs={200}
        onPress={onOpenPerson}
      >
        <Text variant="caption">{dotted([mail.email, format.dayAndTime(mail.createdAt)])}</Text>
      </ListRow>
      {Boolean(mail.lastError) && (
        <Row wrap style={{ paddingHorizontal: 12, paddingBottom: 12 }}>
          <Stack needs={180}>
            <Text variant="secondary" tone="red">
              {mail.lastError}
            </Text>
          </Stack>
          <Button
            variant="tonal"
            icon="refresh"
            label={t('ui.retry')}
            busy={retry.isPending}
            onPress={tryAgain}
          />
        </Row>
      )}
    </>
  );
}

function RetryAll() {
  const { t } = useText();
  const attempt = useAttempt();
  const retry = useRetryAllMail();
  return (
    <Button
      icon="refresh"
      label={t('admin.mail.retryAll')}
      busy={retry.isPending}
      onPress={() => attempt(retry.run(), t('admin.mail.retrying'))}
    />
  );
}

export function FailedMailScreen({ navigation }) {
  const { t } = useText();
  const query = useFailedMails();
  const lacksServer = query.data?.pages[0].hasMailServer === false;
  return (
    <Screen title={t('admin.menu.FailedMail')} scroll={false}>
      <PagedList
        joined
        query={query}
        header={
          lacksServer ? (
            <Banner tone="amber" icon="email-off-outline" message={t('admin.mail.noServer')} />
          ) : (
            query.items.length > 1 && <RetryAll />
          )
        }
        renderItem={({ item }) => (
          <MailRow
            mail={item}
            onOpenPerson={() => navigation.navigate('AdminPerson', { userId: item.userId })}
          />
        )}
        empty={{
          icon: 'email-check-outline',
          title: t('admin.mail.none'),
          message: t('admin.mail.noneHint'),
        }}
      />
    </Screen>
  );
}
