import { Pill } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { EntryPill } from '../../outbox';

export function DocumentPill({ document: { signature, waiting } }) {
  const { t } = useText();
  if (waiting) return <EntryPill entry={waiting} />;
  if (signature) return <Pill tone="green" icon="check" label={t('documents.signed')} />;
  return <Pill tone="amber" icon="draw-pen" label={t('documents.notSigned')} />;
}
