import {
  Banner,
  Button,
  DateField,
  Dialog,
  ErrorBanner,
  Row,
  SelectField,
  showToast,
  TextField,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { usePropertyOptions } from '../../../services/options';
import { useCorrectEntry } from '../../../services/timeEntries';
import { useForm } from '../../../services/forms/useForm';
import { useRoomForText } from '../../../styles/layout';
import { changesOf, correctionSchema, formOf } from '../correction';

function Moment({ date, time }) {
  return (
    <Row wrap align="flex-start">
      <DateField {...date} style={useRoomForText(160)} />
      <TextField {...time} inputMode="decimal" maxLength={5} selectTextOnFocus style={useRoomForText(110)} />
    </Row>
  );
}

export function CorrectionDialog({ entry, onClose }) {
  const { t } = useText();
  const { timeZone } = useSession().settings;
  const { run } = useCorrectEntry(entry.id);
  const initial = formOf(entry, timeZone);
  const form = useForm({ schema: correctionSchema(entry), initial, draftKey: `timeEntry.${entry.id}` });
  const others = usePropertyOptions().filter(({ value }) => value !== entry.propertyId);
  const field = (name) => ({ label: t(`today.correction.fields.${name}`), ...form.field(name) });

  async function save() {
    if (!(await form.submit((values) => run(changesOf(values, initial, timeZone))))) return;
    showToast(t('today.correction.saved'));
    onClose();
  }

  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Button
        size="large"
        label={t('ui.save')}
        disabled={!form.isChanged}
        busy={form.isSubmitting}
        onPress={save}
      />
    </>
  );
  return (
    <Dialog
      visible
      title={t('today.correction.title')}
      onClose={onClose}
      onSubmit={form.isChanged ? save : undefined}
      footer={footer}
    >
      <SelectField
        label={t('today.columns.property')}
        options={[{ value: entry.propertyId, label: entry.propertyName }, ...others]}
        {...form.field('propertyId')}
      />
      <Moment date={field('startDate')} time={field('startedAt')} />
      <Moment date={field('endDate')} time={field('endedAt')} />
      <Banner message={t('today.correction.originalKept')} />
    </Dialog>
  );
}
