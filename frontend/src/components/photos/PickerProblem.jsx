import { useText } from '../../contexts/LanguageContext';
import { openSystemSettings } from '../../platform/device/systemSettings';
import { Banner } from '../feedback/Banner';
import { Button } from '../controls/Button';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { Row } from '../screen/Layout';

/** Why `usePhotoPicker` gave no photo, or not all. Without the camera it offers the library and the phone's settings. */
export function PickerProblem({ picker }) {
  const { t, errorText } = useText();
  if (!picker.error) return null;
  if (picker.error.code === 'photos_left_out') {
    const reasons = Object.entries(picker.error.details).filter(([, count]) => count > 0);
    const sentences = reasons.map(([reason, count]) => t(`outbox.photos.leftOut.${reason}`, { count }));
    return <Banner tone="red" message={sentences.join(' ')} />;
  }
  if (picker.error.code !== 'camera_denied') return <ErrorBanner error={picker.error} />;
  return (
    <Banner tone="amber" icon="camera-off-outline" message={errorText(picker.error)}>
      <Row wrap style={{ marginTop: 6 }}>
        <Button variant="outline" label={t('outbox.photos.choose')} onPress={picker.fromLibrary} />
        {openSystemSettings && (
          <Button variant="outline" label={t('settings.openSystem')} onPress={openSystemSettings} />
        )}
      </Row>
    </Banner>
  );
}
