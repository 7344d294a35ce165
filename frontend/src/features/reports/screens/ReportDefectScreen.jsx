import { defectInput } from '@tenant-housing/common/rules/inputs/reports';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { TextField } from '../../../components';
import { PhotoField } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { ReportForm } from '../components/ReportForm';
import { useReportForm } from '../useReportForm';

export function ReportDefectScreen({ route }) {
  const { t } = useText();
  const form = useReportForm('defect', {
    schema: defectInput,
    initial: { text: '', location: '', photoKeys: [] },
    roomId: route.params?.roomId,
  });
  const isShared = Boolean(form.values.propertyId);

  return (
    <ReportForm title={t('reports.defect.title')} form={form}>
      <PhotoField
        label={t('outbox.photos.title')}
        hint={t('reports.defect.photosHint', { max: LIMITS.photos })}
        {...form.photoField('photoKeys')}
      />
      <TextField
        label={t('reports.defect.text')}
        placeholder={t('reports.defect.textExample')}
        hint={t('reports.length', { used: form.values.text.length, max: LIMITS.defectText.max })}
        {...form.field('text')}
      />
      <TextField
        optional
        label={isShared ? t('reports.defect.sharedLocation') : t('reports.defect.location')}
        placeholder={isShared ? t('reports.defect.sharedExample') : t('reports.defect.locationExample')}
        {...form.field('location')}
      />
    </ReportForm>
  );
}
