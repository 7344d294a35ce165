import { Pill } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { CONDITION_LOOKS } from '../looks';

export function ConditionPill({ condition }) {
  const { t } = useText();
  if (!condition) return <Pill icon="circle-outline" label={t('moveOut.checklist.notAnswered')} />;
  return <Pill {...CONDITION_LOOKS[condition]} label={t(`status.${condition}`)} />;
}
