import { Pill } from '../../../components/Pill';
import { useText } from '../../../contexts/LanguageContext';
import { STATE_LOOKS } from '../entryStates';

/** Where an outbox entry stands, for any list that shows one among the server's records. */
export function EntryPill({ entry }) {
  const { t } = useText();
  return <Pill {...STATE_LOOKS[entry.state]} label={t(`outbox.states.${entry.state}`)} />;
}
