import { moveInNoteInput } from '@tenant-housing/common/rules/inputs/moveOuts';
import { Button, DraftNotice, ErrorBanner, Field, Screen, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { enqueue } from '../../../services/outbox/outbox';
import { useForm } from '../../../services/forms/useForm';
import { PhotoEditor } from '../components/PhotoEditor';
import { WithMoveOut } from '../components/WithMoveOut';

function MoveInNote({ moveOut: { stayId, photoDates }, item, navigation }) {
  const { t } = useText();
  const form = useForm({
    schema: moveInNoteInput,
    initial: { itemId: item.id, comment: '', photoKeys: [] },
    draftKey: `moveInNote:${stayId}:${item.id}`,
  });
  const { value: photos, problem, ...photoField } = form.photoField('photoKeys');

  async function send() {
    const queue = (note) => enqueue('moveInNote', { stayId, ...note }, { label: item.label });
    if (await form.submit(queue)) navigation.goBack();
  }

  return (
    <Screen
      title={item.label}
      subtitle={item.area}
      footer={
        <Button size="large" label={t('moveOut.moveIn.save')} busy={form.isSubmitting} onPress={send} />
      }
    >
      <DraftNotice form={form} />
      <Field error={problem && t('outbox.photos.needed')}>
        <PhotoEditor {...{ item, photos, photoDates }} {...photoField} />
      </Field>
      <TextField
        multiline
        optional
        label={t('moveOut.moveIn.whatDiffers')}
        hint={t('moveOut.moveIn.hint')}
        {...form.field('comment')}
      />
      <ErrorBanner error={form.error} />
    </Screen>
  );
}

export function MoveInNoteScreen(props) {
  const { t } = useText();
  return <WithMoveOut {...props} title={t('moveOut.moveIn.title')} screen={MoveInNote} />;
}
