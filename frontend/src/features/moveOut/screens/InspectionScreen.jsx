import { inspectionInput } from '@tenant-housing/common/rules/inputs/moveOuts';
import { Button, ErrorBanner, Screen, TextField } from '../../../components';
import { PhotoField } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { enqueue } from '../../../services/outbox/outbox';
import { useForm } from '../../../services/forms/useForm';
import { WithMoveOut } from '../components/WithMoveOut';
import { useMoveOutText } from '../useMoveOutText';

function Inspection({ moveOut: { stayId, stay }, navigation }) {
  const { t, place } = useMoveOutText();
  const form = useForm({
    schema: inspectionInput,
    initial: { comment: '', photoKeys: [] },
    draftKey: `inspection:${stayId}`,
  });

  async function send() {
    const queue = (inspection) => enqueue('inspection', { stayId, ...inspection }, { label: place(stay) });
    if (await form.submit(queue)) navigation.goBack();
  }

  return (
    <Screen
      title={t('moveOut.inspection.add')}
      subtitle={place(stay)}
      footer={
        <Button size="large" label={t('moveOut.inspection.save')} busy={form.isSubmitting} onPress={send} />
      }
    >
      <PhotoField optional label={t('outbox.photos.title')} {...form.photoField('photoKeys')} />
      <TextField
        multiline
        label={t('moveOut.inspection.findings')}
        hint={t('moveOut.inspection.hint')}
        {...form.field('comment')}
      />
      <ErrorBanner error={form.error} />
    </Screen>
  );
}

export function InspectionScreen(props) {
  const { t } = useText();
  return <WithMoveOut {...props} title={t('moveOut.inspection.add')} screen={Inspection} />;
}
