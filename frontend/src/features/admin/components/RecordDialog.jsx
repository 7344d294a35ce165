import { useRef } from 'react';
import { FormDialog } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { findNamesake, useSaveRecord } from '../../../services/admin';
import { useEditForm } from '../../../services/forms/useEditForm';
import { useForm } from '../../../services/forms/useForm';
import { AppError } from '../../../utils/AppError';

function SavingDialog({ resource, id, within, form, title, onAdded, onClose, children }) {
  const { t } = useText();
  const { run } = useSaveRecord(resource, id);
  const warnedOf = useRef(null);

  // A namesake can be meant, as with a house of the same name in another town. So it stops only the first save.
  async function send(values) {
    const name = values.name ?? values.label;
    if (name && name !== warnedOf.current && resource !== 'users') {
      const namesake = await findNamesake(resource, { id, name, ...within });
      warnedOf.current = name;
      // The server itself refuses a room's very label.
      if (namesake && namesake.name !== values.label)
        throw new AppError(namesake.isArchived ? 'archived_namesake' : 'namesake', { details: namesake });
    }
    await run(values).then(onAdded);
  }

  return (
    <FormDialog {...{ title, form, send, onClose }} done={t('admin.saved')}>
      {children(form)}
    </FormDialog>
  );
}

function AddingDialog({ schema, initial, ...dialog }) {
  // A draft is stored in clear, so a form with a door code keeps none.
  const draftKey = 'doorCode' in initial ? undefined : `admin:${dialog.resource}:new`;
  return <SavingDialog {...dialog} form={useForm({ schema, initial, draftKey })} />;
}

function EditingDialog({ schema, initial: stored, ...dialog }) {
  const form = useEditForm({ schema, stored, draftKey: `admin:${dialog.resource}:${dialog.id}` });
  return <SavingDialog {...dialog} form={form} />;
}

/**
 * Adds a record and gives it to `onAdded` or, with `id`, changes it. `children` is a function of the form.
 * `within` narrows the list in which its name should be the only one.
 */
export const RecordDialog = (props) =>
  props.id ? <EditingDialog {...props} /> : <AddingDialog {...props} />;
