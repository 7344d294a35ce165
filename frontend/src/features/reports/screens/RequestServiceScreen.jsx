import { SERVICE_TYPES } from '@tenant-housing/common/rules/cases';
import { serviceRequestInput } from '@tenant-housing/common/rules/inputs/reports';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { ChoiceGroup, DateField, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useToday } from '../../../services/server/useToday';
import { SERVICE_ICONS } from '../../cases';
import { ReportForm } from '../components/ReportForm';
import { useReportForm } from '../useReportForm';

export function RequestServiceScreen({ route }) {
  const { t } = useText();
  const today = useToday();
  const form = useReportForm('request', {
    schema: serviceRequestInput,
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
      <DateField optional label={t('reports.request.date')} min={today} {...form.field('preferredDate')} />
    </ReportForm>
  );
}
