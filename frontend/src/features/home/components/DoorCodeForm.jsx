import { doorCodeInput } from '@tenant-housing/common/rules/inputs/home';
import { Button, Card, ErrorBanner, showToast, Stack, Text, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useChangeDoorCode } from '../../../services/access';
import { useRecord } from '../../../services/admin';
import { useForm } from '../../../services/forms/useForm';
import { CODE_INPUT } from '../codeInput';
import { letteringOf } from '../spelling';

/** Whoever changes a lock needs the code that opens it now. */
function PresentCode({ roomId }) {
  const { t, format } = useText();
  const room = useRecord('rooms', roomId).data;
  if (!room) return null;
  const { doorCode, doorCodeChangedAt: changedAt } = room;
  return (
    <Stack gap={0}>
      <Text variant="caption">
        {changedAt
          ? t('admin.room.changed', { time: format.dateAndTime(changedAt) })
          : t('admin.room.doorCode')}
      </Text>
      <Text variant="title" selectable style={letteringOf(doorCode)}>
        {doorCode}
      </Text>
    </Stack>
  );
}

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
      <PresentCode roomId={roomId} />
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
