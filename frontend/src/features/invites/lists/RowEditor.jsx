import { asDate } from '@tenant-housing/common/rules/inputs/fields';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { useState } from 'react';
import { Button, Dialog } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { describeError } from './wording';

/**
 * The dialog that corrects one row. Its child gets what a form gives: `values`, `set`, and `field(name)`, whose
 * error shows until the field is changed. Only what was changed becomes the correction.
 */
export function RowEditor({ row, onFinish, onClose, children }) {
  const wording = useText();
  const { t } = wording;
  const [changes, setChanges] = useState({});
  const shown = { ...row, email: row.email ?? '', start: asDate(row.start), end: asDate(row.end) };
  const values = { ...shown, ...changes };
  const set = (changed) => setChanges((current) => ({ ...current, ...changed }));

  function field(name) {
    const error = !(name in changes) && row.errors.find((each) => each.field === name);
    return {
      value: values[name],
      onChange: (value) => set({ [name]: value?.slice(0, LIMITS.importCell) ?? '' }),
      error: error ? describeError(wording, error) : undefined,
    };
  }

  return (
    <Dialog
      visible
      title={t('crew.list.line', { line: row.line })}
      onClose={onClose}
      onSubmit={() => onFinish(changes)}
      footer={
        <>
          <Button size="large" label={t('ui.save')} onPress={() => onFinish(changes)} />
          <Button variant="text" label={t('crew.list.leaveOut')} onPress={() => onFinish(null)} />
        </>
      }
    >
      {children({ values, set, field })}
    </Dialog>
  );
}
