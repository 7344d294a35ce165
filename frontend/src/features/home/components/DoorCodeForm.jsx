import { doorCodeInput } from '@tenant-housing/common/rules/inputs/home';
import { Button, Card, ErrorBanner, showToast, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useChangeDoorCode } from '../../../services/access';
import { useForm } from '../../../services/useForm';
import { CODE_INPUT } from '../codeInput';

/** For staff. Saving also closes the room's "change the door code" job. */
export function DoorCodeForm({ roomId, onSaved }) {
  const { t } = useText();
  const form = useForm({ schema: doorCodeInput, initial: { doorCode: '' } });
  const change = useChangeDoorCode(roomId);

  async function save() {
    if (!(await form.submit(change.run))) return;
    showToast(t('home.lock.saved'));
    onSaved?.();
  }

  return (
    <Card>
      <TextField
        label={t('home.lock.label')}
        hint={t('home.lock.hint')}
        onSubmitEditing={save}
        {...CODE_INPUT}
        {...form.field('doorCode')}
      />
      <ErrorBanner error={form.error} />
      <Button icon="key-change" label={t('home.lock.save')} busy={form.isSubmitting} onPress={save} />
    </Card>
  );
}
