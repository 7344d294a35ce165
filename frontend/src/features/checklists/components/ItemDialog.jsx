import { isSameName } from '@tenant-housing/common/rules/checklists';
import { wordingInput } from '@tenant-housing/common/rules/inputs/checklists';
import { useState } from 'react';
import {
  Button,
  Chip,
  ChoiceGroup,
  FormDialog,
  Row,
  Stack,
  Switch,
  Text,
  TextField,
} from '../../../components';
import { LANGUAGE_OPTIONS } from '../../../config/languages';
import { useText } from '../../../contexts/LanguageContext';
import { useEditForm } from '../../../services/forms/useEditForm';
import { useForm } from '../../../services/forms/useForm';

const BLANK = { area: '', label: '', translations: {}, photoWanted: false };

/** The same name in another area is another item, as a sink is. */
const unlike = (others) =>
  wordingInput.refine(
    ({ area, label }) =>
      !others.some((other) => isSameName(other.area, area) && isSameName(other.label, label)),
    { path: ['label'], error: 'taken' },
  );

const mapWords = (translations, change) =>
  Object.fromEntries(Object.entries(translations).map(([code, words]) => [code, change(words, code)]));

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

export function PhotoWantedSwitch(props) {
  const { t } = useText();
  return (
    <Switch label={t('moveOut.item.photoWanted')} hint={t('checklists.item.photoWantedHint')} {...props} />
  );
}

/** `others` are the rest of the item's list, whose areas are on offer. `children` go under the item's name. */
function ItemFields({ form, others, children }) {
  const { t } = useText();
  const { area: typedArea, translations } = form.values;
  const [isTranslating, setTranslating] = useState(Object.keys(translations).length > 0);
  const areas = [...new Set(others.map(({ area }) => area))];
  const knownArea = areas.find((area) => isSameName(area, typedArea));
  const changeArea = (area) =>
    form.set({ area, translations: mapWords(translations, ({ label }) => ({ label })) });

  return (
    <>
      <TextField label={t('checklists.item.label')} {...form.field('label')} />
      {children}
      <TextField
        label={t('checklists.item.area')}
        hint={knownArea && knownArea !== typedArea && t('checklists.item.joinsArea', { area: knownArea })}
        {...form.field('area')}
        onChange={changeArea}
      />
      {areas.length > 0 && (
        <Row wrap style={{ rowGap: 0, marginTop: -6 }}>
          {areas.map((area) => (
            <Chip key={area} label={area} selected={area === knownArea} onPress={() => changeArea(area)} />
          ))}
        </Row>
      )}
      <PhotoWantedSwitch {...form.field('photoWanted')} />
      {isTranslating ? (
        <Translations form={form} hasNewArea={!knownArea} />
      ) : (
        <Button
          variant="outline"
          icon="translate"
          label={t('checklists.item.translate')}
          onPress={() => setTranslating(true)}
        />
      )}
    </>
  );
}

/** `onSave(wording)` may reject, and then what was typed stays. */
export function NewItemDialog({ others, draftKey, onSave, onClose }) {
  const { t } = useText();
  const form = useForm({ schema: unlike(others), initial: BLANK, draftKey });
  return (
    <FormDialog title={t('checklists.item.add')} form={form} send={onSave} onClose={onClose}>
      <ItemFields form={form} others={others} />
    </FormDialog>
  );
}

/** Edits the wording of a template's `item`. Translations of its old name go, unless the user says that they still fit. */
export function EditItemDialog({ item, others, draftKey, onSave, onRemove, onClose }) {
  const { t, language } = useText();
  // The two main fields hold the reader's own language.
  const { [language]: own, ...translations } = item.translations;
  const form = useEditForm({ schema: unlike(others), stored: { ...BLANK, ...item, translations }, draftKey });
  const [keepsOld, setKeepsOld] = useState(false);

  const isOld = ({ label }, code) => Boolean(label) && label === translations[code]?.label;
  const isInDoubt =
    !isSameName(form.values.label, item.label) &&
    Object.entries(form.values.translations).some(([code, words]) => isOld(words, code));
  const withoutOld = (words, code) => (isOld(words, code) ? { area: words.area } : words);
  const save = (_, wording) =>
    onSave(
      isInDoubt && !keepsOld
        ? { ...wording, translations: mapWords(wording.translations, withoutOld) }
        : wording,
    );

  return (
    <FormDialog title={item.label} form={form} send={save} onClose={onClose}>
      <ItemFields form={form} others={others}>
        {isInDoubt && (
          <ChoiceGroup
            list
            label={t('checklists.item.oldTranslations', { name: item.label })}
            options={[
              { value: false, label: t('checklists.item.dropTranslations') },
              { value: true, label: t('checklists.item.keepTranslations') },
            ]}
            value={keepsOld}
            onChange={setKeepsOld}
          />
        )}
      </ItemFields>
      <Button variant="danger" label={t('checklists.remove')} onPress={onRemove} />
    </FormDialog>
  );
}
