import { stayNoteInput } from '@tenant-housing/common/rules/inputs/stays';
import { FormDialog, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useNoteStay } from '../../../services/stays';
import { useEditForm } from '../../../services/forms/useEditForm';

export function NoteDialog({ title, stay, onClose }) {
  const { t } = useText();
  const form = useEditForm({ schema: stayNoteInput, stored: stay, draftKey: `note:${stay.id}` });
  return (
    <FormDialog {...{ title, form, onClose }} send={useNoteStay(stay.id).run} done={t('stays.note.done')}>
      <TextField
        multiline
        label={t('portfolio.columns.note')}
        hint={t('stays.note.hint')}
        {...form.field('note')}
      />
    </FormDialog>
  );
}
