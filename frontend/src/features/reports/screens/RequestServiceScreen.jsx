import { SERVICE_TYPES } from '@tenant-housing/common/rules/cases';
import { notPast, serviceRequestInput } from '@tenant-housing/common/rules/inputs/reports';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { ChoiceGroup, DateField, Switch, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useToday } from '../../../services/server/useToday';
import { SERVICE_ICONS } from '../../cases';
import { HouseFacts } from '../../home/components/HouseFacts';
import { ReportForm } from '../components/ReportForm';
import { useReportForm } from '../useReportForm';

// An urgent request for keys would be a lock-out, which has a screen of its own.
const isUrgentRepair = ({ type, urgent }) => type === 'repair' && Boolean(urgent);

const withoutHiddenFields = (request) =>
  isUrgentRepair(request) ? { ...request, preferredDate: null } : { ...request, urgent: false };

export function RequestServiceScreen({ route }) {
  const { t } = useText();
  const today = useToday();
  const form = useReportForm('request', {
    schema: serviceRequestInput.overwrite(withoutHiddenFields).check(notPast('preferredDate', today)),
    initial: { note: '' },
    roomId: route.params?.roomId,
  });
  const services = SERVICE_TYPES.map((type) => ({
    value: type,
    label: t(`reports.services.${type}`),
    icon: SERVICE_ICONS[type],
  }));

  return (
    <ReportForm title={t('reports.request.title')} form={form}>
      <ChoiceGroup
        label={t('reports.request.type')}
        options={services}
        {...form.field('type')}
        error={form.problems.type && t('reports.request.typeNeeded')}
      />
      <TextField
        multiline
        optional
        label={t('reports.request.note')}
        hint={t('reports.length', { used: form.values.note.length, max: LIMITS.note })}
        {...form.field('note')}
      />
      {form.values.type === 'repair' && (
        <Switch label={t('inbox.urgent')} hint={t('reports.request.urgentHint')} {...form.field('urgent')} />
      )}
      {/* A request may wait in the outbox, and a leak cannot: offer the duty phone too. */}
      {isUrgentRepair(form.values) && <HouseFacts />}
      {!isUrgentRepair(form.values) && (
        <DateField optional label={t('reports.request.date')} min={today} {...form.field('preferredDate')} />
      )}
    </ReportForm>
  );
}
