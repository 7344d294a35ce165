import { dotted } from '@tenant-housing/common/text/names';
import { Banner, Button, Card, PagedList, Pill, Row, Screen, Text, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useFailedMails, useRetryMail } from '../../../services/admin';

function MailCard({ mail, onOpenPerson }) {
  const { t, format } = useText();
  const attempt = useAttempt();
  const retry = useRetryMail(mail.id);
  const [{ text, params = {} }] = mail.parts;
  const tryAgain = () => attempt(retry.run(), t('admin.mail.retrying'));

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="rowTitle">{mail.name}</Text>
        {mail.status === 'failed' ? (
          <Pill tone="red" icon="alert-circle" label={t('admin.mail.refused')} />
        ) : (
          <Pill tone="amber" icon="clock-outline" label={t('admin.mail.waiting')} />
        )}
      </Row>
      <Text>{t(`${text}.title`, format.params(params))}</Text>
      <Text variant="secondary">
        {dotted([mail.email, format.dayAndTime(mail.createdAt), mail.lastError])}
      </Text>
      <Row wrap>
        {Boolean(mail.lastError) && (
          <Button
            variant="tonal"
            icon="refresh"
            label={t('ui.retry')}
            busy={retry.isPending}
            onPress={tryAgain}
          />
        )}
        <Button
          variant="text"
          label={t('admin.person.title')}
          aria-label={`${t('admin.person.title')}: ${mail.name}`}
          onPress={onOpenPerson}
        />
      </Row>
    </Card>
  );
}

export function FailedMailScreen({ navigation }) {
  const { t } = useText();
  const query = useFailedMails();
  const lacksServer = query.data?.pages[0].hasMailServer === false;
  return (
    <Screen title={t('admin.menu.FailedMail')} scroll={false}>
      <PagedList
        query={query}
        header={
          lacksServer && <Banner tone="amber" icon="email-off-outline" message={t('admin.mail.noServer')} />
        }
        renderItem={({ item }) => (
          <MailCard
            mail={item}
            onOpenPerson={() => navigation.navigate('AdminPerson', { userId: item.userId })}
          />
        )}
        empty={{ icon: 'email-check-outline', title: t('admin.mail.none') }}
      />
    </Screen>
  );
}
