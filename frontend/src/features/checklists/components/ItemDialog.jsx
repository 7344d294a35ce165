import { wordingInput } from '@tenant-housing/common/rules/inputs/checklists';
import { useState } from 'react';
import { Button, Chip, Dialog, ErrorBanner, Row, Stack, Text, TextField } from '../../../components';
import { LANGUAGE_OPTIONS } from '../../../config/languages';
import { useText } from '../../../contexts/LanguageContext';
import { useForm } from '../../../services/forms/useForm';

const BLANK = { area: '', label: '', translations: {} };

function Translations({ form, hasNewArea }) {
  const { t, language } = useText();
  const { translations } = form.values;
  const field = (code, part) => ({
    value: translations[code]?.[part],
    problem: form.problems[`translations.${code}.${part}`],
    onChange: (text) =>
      form.set({ translations: { ...translations, [code]: { ...translations[code], [part]: text } } }),
  });

  return (
    <Stack>
      <Text variant="secondary">{t('checklists.item.translationsHint')}</Text>
      {LANGUAGE_OPTIONS.filter(({ value }) => value !== language).map(({ value: code, label: name }) => (
        <Stack key={code} gap={8}>
          {hasNewArea && (
            <TextField label={`${t('checklists.item.area')} · ${name}`} {...field(code, 'area')} />
          )}
          <TextField label={`${t('checklists.item.label')} · ${name}`} {...field(code, 'label')} />
        </Stack>
      ))}
    </Stack>
  );
}

/**
 * Words a new item, or `item` anew, in the reader's language and any others. `others` are the rest of its list,
 * whose areas are on offer. `onSave(wording)` may reject, and then what was typed stays.
 */
export function ItemDialog({ item, others, draftKey, onSave, onRemove, onClose }) {
  const { t, language } = useText();
  // The two main fields hold the reader's own language.
  const { [language]: own, ...translations } = item?.translations ?? {};
  const form = useForm({ schema: wordingInput, initial: { ...BLANK, ...item, translations }, draftKey });
  const [isTranslating, setTranslating] = useState(Object.keys(translations).length > 0);
  const areas = [...new Set(others.map(({ area }) => area))];

  function changeArea(area) {
    const labels = Object.entries(form.values.translations).map(([code, { label }]) => [code, { label }]);
    form.set({ area, translations: Object.fromEntries(labels) });
  }

  async function save() {
    if (await form.submit(onSave)) onClose();
  }

  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Row wrap>
        {onRemove && (
          <Button size="large" variant="danger" label={t('checklists.remove')} onPress={onRemove} />
        )}
        <Button grow size="large" label={t('ui.save')} busy={form.isSubmitting} onPress={save} />
      </Row>
    </>
  );

  return (
    <Dialog
      visible
      title={item ? item.label : t('checklists.item.add')}
      onClose={onClose}
      onSubmit={save}
      footer={footer}
    >
      <TextField label={t('checklists.item.label')} {...form.field('label')} />
      <TextField label={t('checklists.item.area')} {...form.field('area')} onChange={changeArea} />
      {areas.length > 0 && (
        <Row wrap style={{ rowGap: 0, marginTop: -6 }}>
          {areas.map((area) => (
            <Chip
              key={area}
              label={area}
              selected={area === form.values.area}
              onPress={() => changeArea(area)}
            />
          ))}
        </Row>
      )}
      {isTranslating ? (
        <Translations form={form} hasNewArea={!areas.includes(form.values.area)} />
      ) : (
        <Button
          variant="outline"
          icon="translate"
          label={t('checklists.item.translate')}
          onPress={() => setTranslating(true)}
        />
      )}
    </Dialog>
  );
}
