import { useText } from '../../contexts/LanguageContext';
import { Banner } from '../feedback/Banner';

/** Above a form that opens with what was typed on an earlier visit. */
export function DraftNotice({ form }) {
  const { t } = useText();
  const action = { label: t('ui.edit.discardDraft'), onPress: form.reset };
  return form.isRestored && <Banner icon="pencil-outline" message={t('ui.edit.restored')} action={action} />;
}
