import { Pill } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

export function RunningPill() {
  return <Pill tone="green" icon="timer-outline" label={useText().t('today.clock.running')} />;
}
