import { inLanguage, withKnownArea } from '@tenant-housing/common/rules/checklists';
import { useState } from 'react';
import { Button, Field } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { EditItemDialog, NewItemDialog } from './ItemDialog';
import { OrderEditor } from './OrderEditor';

const nameOf = ({ area, label }) => `${area}\n${label}`;

/** An edited item remembers its names, so that rooms get it in place of the old one. */
function inPlaceOf({ area, label, formerNames }, wording) {
  const isRenamed = nameOf(wording) !== nameOf({ area, label });
  return { ...wording, formerNames: isRenamed ? [...(formerNames ?? []), { area, label }] : formerNames };
}

/** The form field for a template's wordings: add, edit, remove and reorder. */
export function TemplateItems({ value: wordings, onChange, problem, draftKey }) {
  const { t, language } = useText();
  // `{}` for a new item.
  const [opened, setOpened] = useState(null);
  const items = wordings.map((wording, index) => ({
    ...inLanguage(wording, language),
    id: nameOf(wording),
    wording,
    index,
  }));
  const isOther = (_, index) => index !== opened.index;
  const ItemDialog = opened?.wording ? EditItemDialog : NewItemDialog;
  const close = () => setOpened(null);

  function save(typed) {
    const wording = withKnownArea(typed, wordings.filter(isOther), language);
    if (!opened.wording) return onChange([...wordings, wording]);
    return onChange(
      wordings.map((other, index) => (index === opened.index ? inPlaceOf(other, wording) : other)),
    );
  }

  function remove() {
    onChange(wordings.filter(isOther));
    close();
  }

  return (
    <>
      <Field
        problem={problem}
        showValue={(theirs) => theirs.map((wording) => inLanguage(wording, language).label).join(', ')}
        error={problem && wordings.length === 0 ? t('checklists.templates.needsItem') : undefined}
      >
        <Button variant="tonal" icon="plus" label={t('checklists.item.add')} onPress={() => setOpened({})} />
      </Field>
      <OrderEditor
        items={items}
        onChange={(order) => onChange(order.map(({ wording }) => wording))}
        onPress={setOpened}
      />
      {opened && (
        <ItemDialog
          item={opened}
          others={items.filter(isOther)}
          draftKey={`${draftKey}.${opened.id ?? 'new'}`}
          onSave={save}
          onRemove={remove}
          onClose={close}
        />
      )}
    </>
  );
}
