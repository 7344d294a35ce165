import { useState } from 'react';
import { Button, Card, Chip, Row, SelectField, TextField } from '../../../components';
import { LANGUAGE_OPTIONS } from '../../../config/languages';
import { useText } from '../../../contexts/LanguageContext';
import { DocumentText } from './DocumentText';

/** One language of a document. `field(name)` gives a field's props, and `taken` lists the languages of the others. */
export function TextEditor({ field, taken, onRemove }) {
  const { t } = useText();
  const [wantsPreview, setWantsPreview] = useState(false);
  const [language, body] = [field('language'), field('bodyMarkdown')];
  const showsPreview = wantsPreview && !body.problem;
  const options = LANGUAGE_OPTIONS.filter(({ value }) => value === language.value || !taken.includes(value));

  return (
    <Card>
      <SelectField label={t('documents.language')} options={options} {...language} />
      <TextField label={t('documents.editor.title')} {...field('title')} />
      <Row wrap>
        <Chip
          icon="pencil-outline"
          label={t('documents.editor.write')}
          selected={!showsPreview}
          onPress={() => setWantsPreview(false)}
        />
        <Chip
          icon="eye-outline"
          label={t('documents.editor.preview')}
          selected={showsPreview}
          onPress={() => setWantsPreview(true)}
        />
      </Row>
      {showsPreview ? (
        <DocumentText markdown={body.value} language={language.value} />
      ) : (
        <TextField
          multiline
          hideLabel
          label={t('documents.text')}
          placeholder={t('documents.text')}
          hint={t('documents.editor.hint')}
          inputStyle={{ minHeight: 260 }}
          {...body}
        />
      )}
      {onRemove && (
        <Button
          variant="text"
          icon="delete-outline"
          label={t('documents.editor.removeLanguage')}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
