import { LANGUAGES } from '@tenant-housing/common/rules/limits';
import { Button, useConfirm } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { TextEditor } from './TextEditor';

/** A version's original and its translations, which are published together. */
export function VersionEditor({ form }) {
  const { t } = useText();
  const confirm = useConfirm();
  const { translations } = form.values;
  const taken = [form.values, ...translations].map(({ language }) => language);
  const freeLanguage = LANGUAGES.find((language) => !taken.includes(language));

  const fieldOf = (text, index) => (name) => ({
    value: text[name],
    problem: form.problems[`translations.${index}.${name}`],
    onChange: (value) =>
      form.set({
        translations: translations.map((other) => (other === text ? { ...text, [name]: value } : other)),
      }),
  });

  async function remove(text) {
    const label = t('documents.editor.removeLanguage');
    if (
      text.bodyMarkdown &&
      !(await confirm({ title: label, message: text.title, confirmLabel: label, danger: true }))
    )
      return;
    form.set({ translations: translations.filter((other) => other !== text) });
  }

  const add = () =>
    form.set({ translations: [...translations, { language: freeLanguage, title: '', bodyMarkdown: '' }] });

  return (
    <>
      <TextEditor field={form.field} taken={taken} />
      {translations.map((text, index) => (
        <TextEditor key={index} field={fieldOf(text, index)} taken={taken} onRemove={() => remove(text)} />
      ))}
      {freeLanguage && (
        <Button variant="outline" icon="translate" label={t('documents.editor.addLanguage')} onPress={add} />
      )}
    </>
  );
}
