import { useNavigation } from '@react-navigation/native';
import { lockUnchangedInput } from '@tenant-housing/common/rules/inputs/turnarounds';
import { placeName } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import { Button, FormDialog, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useLeaveLockUnchanged, useLock } from '../../../services/access';
import { useForm } from '../../../services/forms/useForm';
import { DoorCodeForm } from './DoorCodeForm';

function UnchangedDialog({ roomId, onDone, onClose }) {
  const { t } = useText();
  const form = useForm({ schema: lockUnchangedInput, initial: { reason: '' }, draftKey: `lock ${roomId}` });
  const leave = useLeaveLockUnchanged(roomId);
  return (
    <FormDialog
      title={t('home.lock.cannot')}
      form={form}
      send={(input) => leave.run(input).then(onDone)}
      submitLabel={t('home.lock.closeUnchanged')}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t('home.lock.reason')}
        hint={t('home.lock.reasonHint')}
        {...form.field('reason')}
      />
    </FormDialog>
  );
}

/** An open lock job on its case's screen. Closing it leads on to the next room's. */
export function LockJob({ record }) {
  const { t } = useText();
  const navigation = useNavigation();
  const { roomId } = record;
  const next = useLock(roomId).data?.job?.next;
  const [isGivingUp, setGivingUp] = useState(false);

  function goOn() {
    if (!navigation.isFocused()) return;
    if (next) navigation.setParams({ id: next.id });
    else navigation.goBack();
  }

  return (
    <DoorCodeForm
      roomId={roomId}
      saveLabel={next ? t('home.lock.saveAndNext', { place: placeName(next) }) : undefined}
      done={t('home.lock.savedFor', { place: placeName(record) })}
      onSaved={goOn}
    >
      <Button variant="text" label={t('home.lock.cannot')} onPress={() => setGivingUp(true)} />
      {isGivingUp && <UnchangedDialog roomId={roomId} onDone={goOn} onClose={() => setGivingUp(false)} />}
    </DoorCodeForm>
  );
}
