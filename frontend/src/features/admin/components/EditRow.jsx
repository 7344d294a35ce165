import { useState } from 'react';
import { ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

/** A row that opens `dialog`, with the other props. */
export function EditRow({ dialog: RecordDialog, ...record }) {
  const { t } = useText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow icon="pencil-outline" title={t('admin.edit')} onPress={() => setOpen(true)} />
      {isOpen && <RecordDialog {...record} onClose={() => setOpen(false)} />}
    </>
  );
}
