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
  const form = useForm({ schema: doorCodeInput, initial: { doorCode: offered ?? '' } });
  const change = useChangeDoorCode(roomId);

  async function save() {
    if (!(await form.submit(change.run))) return;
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
