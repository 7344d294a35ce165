import { doorCodeInput } from '@tenant-housing/common/rules/inputs/home';
import { Button, Card, ErrorBanner, showToast, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { useChangeDoorCode, useLock } from '../../../services/access';
import { useForm } from '../../../services/forms/useForm';
import { CODE_INPUT } from '../../home';
import { PresentCode } from './PresentCode';

/** For staff. While the room has a lock job, the field offers a random code, and saving closes the job. */
export function DoorCodeForm({ roomId, saveLabel, done, onSaved, children }) {
  const { t } = useText();
  const { type } = useTheme();
  const query = useLock(roomId);
  const offered = query.data?.job?.doorCode;
  // Not a `useEditForm`, since the offered code must be sent untouched.
  const form = useForm({
    schema: doorCodeInput,
    initial: { doorCode: offered ?? '' },
    pinned: query.data && { base: { doorCode: query.data.doorCode } },
  });
  const change = useChangeDoorCode(roomId);

  // Once a colleague's code has been shown, saving again replaces it.
  const send = (input) =>
    change.run(input).catch((error) => {
      if (error.code === 'changed_meanwhile') form.set({ base: { doorCode: error.fields.doorCode.current } });
      throw error;
    });

  async function save() {
    if (!(await form.submit(send))) return;
    showToast(done ?? t('home.lock.saved'));
    onSaved?.();
  }

  return (
    <Card>
      <PresentCode query={query} />
      <TextField
        label={t('home.lock.label')}
        hint={offered ? t('home.lock.offerHint') : t('home.lock.hint')}
        inputStyle={type.title}
        onSubmitEditing={save}
        {...CODE_INPUT}
        {...form.field('doorCode')}
      />
      <ErrorBanner error={form.error} />
      <Button
        icon="key-change"
        label={saveLabel ?? t('home.lock.save')}
        busy={form.isSubmitting}
        onPress={save}
      />
      {children}
    </Card>
  );
}
