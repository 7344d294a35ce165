import { Banner, Button, Row, useAttempt, useConfirm } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useMarkRestoreChecked } from '../../../services/today';

/** Tells all staff what a restore may have undone, until one of them has checked it. */
export function RestoreNotice({ backupTakenAt }) {
  const { t, format } = useText();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const marking = useMarkRestoreChecked();
  if (!backupTakenAt) return null;

  const label = t('today.restored.checked');
  async function markChecked() {
    if (await confirm({ title: label, message: t('today.restored.confirm'), confirmLabel: label }))
      await attempt(marking.run());
  }

  return (
    <Banner
      tone="amber"
      title={t('today.restored.title', { time: format.dateAndTime(backupTakenAt) })}
      message={t('today.restored.message')}
    >
      <Row style={{ marginTop: 6 }}>
        <Button variant="outline" label={label} busy={marking.isPending} onPress={markChecked} />
      </Row>
    </Banner>
  );
}
