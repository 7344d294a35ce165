import { Banner, Card, SectionHeader } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { DocumentText } from './DocumentText';

/** Shows the version that was published after the draft was begun. `value` is the one that it began from. */
export function NewerVersion({ document, value, onChange }) {
  const { t } = useText();
  const {
    propertyName: property,
    version,
    texts: [original],
  } = document;
  if (value >= version) return null;
  return (
    <>
      <Banner
        tone="amber"
        title={t('documents.editor.newer', { version })}
        message={t('documents.editor.begunFrom', { version: value })}
        action={{ label: t('documents.editor.compared'), onPress: () => onChange(version) }}
      />
      <SectionHeader title={original.title} detail={t('documents.placeAndVersion', { property, version })} />
      <Card>
        <DocumentText markdown={original.bodyMarkdown} language={original.language} />
      </Card>
    </>
  );
}
