import { Button, Card, Icon, ProgressBar, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { discardEntry } from '../../../services/outbox/outbox';
import { isLocalPhoto } from '../../../utils/localPhotos';

/** Counts the answers' photos, of which those that came back from the server no longer have an entry. */
function photosSent({ answerTo, waitingAnswers }) {
  const uploaded = Object.assign({}, ...waitingAnswers.map((entry) => entry.uploaded));
  const photos = Object.values(answerTo).flatMap((answer) => answer.photoKeys);
  return {
    sent: photos.filter((photo) => !isLocalPhoto(photo) || uploaded[photo]).length,
    count: photos.length,
  };
}

/** Stands in for "Submitted" until the server really has the round. */
export function WaitingCard({ moveOut }) {
  const { t } = useText();
  const { sent, count } = photosSent(moveOut);
  const { clientId, mayBeStored, wasRefused } = moveOut.waitingSubmit;
  const title =
    sent < count ? t('moveOut.sending.waitingWithPhotos', { sent, count }) : t('outbox.states.waiting');
  return (
    <Card tone="amber" role="status">
      <Row>
        <Icon name="cloud-upload-outline" tone="amber" size={24} />
        <Text variant="header" heading={2}>
          {title}
        </Text>
      </Row>
      {sent < count && <ProgressBar value={sent} max={count} label={title} />}
      <Text tone="amber">{t('moveOut.sending.explanation')}</Text>
      {(!mayBeStored || wasRefused) && (
        <Button
          variant="outline"
          label={t('moveOut.sending.takeBack')}
          onPress={() => discardEntry(clientId)}
        />
      )}
    </Card>
  );
}
