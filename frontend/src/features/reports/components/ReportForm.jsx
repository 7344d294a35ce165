import { useNavigation } from '@react-navigation/native';
import {
  Button,
  DraftNotice,
  EmptyState,
  ErrorBanner,
  QueryState,
  Screen,
  showToast,
  Stack,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { enqueue } from '../../../services/outbox/outbox';
import { useIsOnline } from '../../../services/server/useConnection';
import { KnownFaults } from '../../houseNotices';
import { PlaceField } from './PlaceField';

/** The screen around the fields of a `useReportForm`: its room, and Send, which puts it in the outbox. */
export function ReportForm({ title, form, children }) {
  const { t } = useText();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { query, own, hasLeft } = form.places;

  async function send() {
    const label = form.values.placeName;
    if (!(await form.submit((report) => enqueue(form.kind, report, { label })))) return;
    showToast(isOnline ? t('reports.onItsWay') : t('reports.savedOffline'));
    navigation.goBack();
  }

  if (own?.length === 0) {
    const write = {
      label: t('home.writeToOperator'),
      icon: 'message-text-outline',
      onPress: () => navigation.navigate('Messages'),
    };
    return (
      <Screen title={title}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="bed-outline"
              title={hasLeft ? t('reports.stayEnded') : t('reports.noRoom')}
              message={t('reports.needsRoom')}
              action={write}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorBanner error={form.errorOrProblems} />
      <Button size="large" icon="send" label={t('ui.send')} busy={form.isSubmitting} onPress={send} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Stack gap={16}>
        <KnownFaults roomId={form.values.roomId} propertyId={form.values.propertyId} />
        <DraftNotice form={form} />
        <PlaceField form={form} />
        {children}
      </Stack>
    </Screen>
  );
}
