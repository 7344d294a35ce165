import { Button, ErrorBanner, showToast, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

/** The button that confirms a list, under what it will leave out. `onFinished` follows a list with nothing left. */
export function ListFooter({ list, icon, label, doneMessage, note, onFinished }) {
  const { t } = useText();
  const { rows, ready, faulty } = list;

  async function confirm() {
    const outcome = await list.confirm();
    if (!outcome) return;
    if (outcome.isMailWaiting) showToast(`${doneMessage}. ${t('crew.list.mailWaits')}`, { tone: 'amber' });
    else showToast(doneMessage);
    if (outcome.isFinished) onFinished();
  }

  const differs = rows.some(({ conflict, storedName }) => conflict || storedName);
  const remark =
    (list.awaitsSpelling && t('crew.errors.choose_spelling')) ||
    note ||
    (faulty.length > 0 && t('crew.list.leftOut', { count: faulty.length })) ||
    (rows.length > 0 &&
      ready.length === 0 &&
      t(differs ? 'crew.list.nothingTicked' : 'crew.list.nothingNew'));

  return (
    <>
      {list.refusal && rows.length > 0 && <ErrorBanner error={list.refusal} />}
      {Boolean(remark) && (
        <Text variant="caption" align="center">
          {remark}
        </Text>
      )}
      <Button
        size="large"
        icon={icon}
        label={label}
        disabled={ready.length === 0}
        busy={list.isConfirming || (list.isUpdating && ready.length > 0)}
        onPress={confirm}
      />
      {list.question}
    </>
  );
}
