import { blockInput } from '@tenant-housing/common/rules/inputs/stays';
import { FormDialog, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useBlockRoom } from '../../../services/stays';
import { useForm } from '../../../services/forms/useForm';
import { PeriodFields } from '../../invites';

export function BlockDialog({ roomId, start, onClose }) {
  const { t } = useText();
  const form = useForm({ schema: blockInput, initial: { start, note: '' }, draftKey: `block:${roomId}` });
  const title = t('stays.block.title');
  return (
    <FormDialog
      {...{ title, form, onClose }}
      submitLabel={title}
      send={useBlockRoom(roomId).run}
      done={t('stays.block.done')}
    >
      <PeriodFields start={form.field('start')} end={form.field('end')} />
      <TextField label={t('stays.reason')} hint={t('stays.block.hint')} {...form.field('note')} />
    </FormDialog>
  );
}
