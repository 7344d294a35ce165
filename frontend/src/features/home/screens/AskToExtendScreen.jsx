import { addDays } from '@tenant-housing/common/rules/dates';
import { extensionInput } from '@tenant-housing/common/rules/inputs/home';
import { USUAL_WEEKS } from '@tenant-housing/common/rules/stays';
import {
  Button,
  Card,
  Chip,
  DateField,
  DraftNotice,
  ErrorBanner,
  Row,
  Screen,
  showToast,
  Stack,
  Text,
  TextField,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useAskToExtend } from '../../../services/extensions';
import { useForm } from '../../../services/forms/useForm';
import { useToday } from '../../../services/server/useToday';
import { OwnStay, useOwnStay } from '../components/OwnStay';

function Fields({ stay, form }) {
  const { t, format } = useText();
  const today = useToday();
  const lastDay = stay.end < today ? addDays(today, -1) : stay.end;

  function weeksChip(count) {
    const requestedEnd = addDays(lastDay, 7 * count);
    return (
      <Chip
        key={count}
        label={t('home.extend.weeks', { count })}
        selected={form.values.requestedEnd === requestedEnd}
        onPress={() => form.set({ requestedEnd })}
      />
    );
  }

  return (
    <Card style={{ gap: 16 }}>
      <DraftNotice form={form} />
      <Stack gap={2}>
        <Text variant="section">{t('home.extend.endsNow', { date: format.date(stay.end) })}</Text>
        <Text color="secondary">
          {stay.companyName
            ? t('home.extend.goesTo', { name: stay.companyName })
            : t('home.extend.goesToOperator')}
        </Text>
      </Stack>
      <Stack gap={4}>
        <DateField
          label={t('home.extend.newEnd')}
          min={addDays(lastDay, 1)}
          {...form.field('requestedEnd')}
        />
        <Row wrap gap={6}>
          {USUAL_WEEKS.map(weeksChip)}
        </Row>
      </Stack>
      <TextField label={t('home.extend.note')} optional multiline {...form.field('note')} />
      {form.error && !form.error.fields && <ErrorBanner error={form.error} />}
    </Card>
  );
}

export function AskToExtendScreen({ route, navigation }) {
  const { stayId } = route.params;
  const { t } = useText();
  const form = useForm({ schema: extensionInput, initial: { note: '' }, draftKey: `extension.${stayId}` });
  const ask = useAskToExtend(stayId);

  async function send() {
    if (!(await form.submit(ask.run))) return;
    showToast(t('home.extend.sent'));
    navigation.goBack();
  }

  const footer = useOwnStay(stayId) && (
    <Button size="large" label={t('home.extend.send')} busy={form.isSubmitting} onPress={send} />
  );
  return (
    <Screen title={t('home.extend.title')} footer={footer}>
      <OwnStay id={stayId}>{(stay) => <Fields stay={stay} form={form} />}</OwnStay>
    </Screen>
  );
}
