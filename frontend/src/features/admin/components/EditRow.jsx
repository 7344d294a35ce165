import { useState } from 'react';
import { ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

/** A row that opens `dialog`, with the other props. */
export function EditRow({ dialog: RecordDialog, subtitle, ...record }) {
  const { t } = useText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="pencil-outline"
        title={t('admin.edit')}
        subtitle={subtitle}
        onPress={() => setOpen(true)}
      />
      {isOpen && <RecordDialog {...record} onClose={() => setOpen(false)} />}
    </>
  );
}
