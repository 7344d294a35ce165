import { useText } from '../../contexts/LanguageContext';
import { Banner } from '../feedback/Banner';
import { Text } from '../Text';

const asText = (value) => (typeof value === 'object' ? Object.values(value).join('\n') : String(value));

/** Under the user's own value: the one that someone else saved meanwhile, as `showValue` renders it. */
export function Conflict({ problem: { current, take }, showValue = asText }) {
  const { t } = useText();
  const shown = (current === null ? '' : showValue(current)) || t('ui.edit.empty');
  return (
    <Banner
      tone="amber"
      message={t('problems.changed_meanwhile')}
      action={take && { label: t('ui.edit.takeTheirs'), onPress: take }}
    >
      {typeof shown === 'string' ? <Text selectable>{shown}</Text> : shown}
    </Banner>
  );
}
