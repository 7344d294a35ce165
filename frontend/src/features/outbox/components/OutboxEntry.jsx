import { dotted } from '@tenant-housing/common/text/names';
import {
  Banner,
  Button,
  Card,
  RoundIcon,
  Row,
  Stack,
  Text,
  useAttempt,
  useConfirm,
} from '../../../components';
import { Photo } from '../../../components/photos';
import { useText } from '../../../contexts/LanguageContext';
import { KINDS } from '../../../outbox/kinds';
import { discardEntry, retryEntries } from '../../../services/outbox/outbox';
import { photoProgress } from '../../../services/outbox/useOutbox';
import { EntryPill } from './EntryPill';

const ICONS = {
  defect: 'wrench-outline',
  request: 'broom',
  caseEvent: 'comment-text-outline',
  message: 'message-text-outline',
  signature: 'draw',
  referencePhoto: 'camera-outline',
  clockStart: 'timer-play-outline',
  clockStop: 'timer-stop-outline',
};

const THUMBNAIL = { width: 52, height: 52 };

function Trouble({ entry, isHeldBack }) {
  const { t, errorText } = useText();
  const { state, lastError, wasRefused, attempts } = entry;
  if (isHeldBack) return <Text variant="secondary">{t('outbox.heldBack')}</Text>;
  if (state === 'attention') {
    return <Banner tone="red" message={wasRefused ? errorText(lastError) : t('outbox.gaveUp')} />;
  }
  return attempts > 0 && <Text variant="secondary">{t('outbox.attempts', { count: attempts })}</Text>;
}

function Actions({ entry, onEdit }) {
  const { t } = useText();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const isEditable = entry.wasRefused && (KINDS[entry.kind].texts || entry.payload.photoKeys);

  async function discard() {
    const isSure = await confirm({
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage'),
      confirmLabel: t('outbox.discard'),
      danger: true,
    });
    if (isSure) await attempt(discardEntry(entry.clientId));
  }

  return (
    <Row wrap>
      {Boolean(isEditable) && <Button grow variant="tonal" label={t('outbox.edit')} onPress={onEdit} />}
      <Button
        grow
        variant={isEditable ? 'outline' : 'tonal'}
        label={t('outbox.retry')}
        onPress={() => attempt(retryEntries(entry.clientId))}
      />
      <Button grow variant="outline" label={t('outbox.discard')} onPress={discard} />
    </Row>
  );
}

export function OutboxEntry({ entry, isHeldBack, onEdit }) {
  const { t, format } = useText();
  const { kind, payload, label, localPhotoPaths } = entry;
  const service = kind === 'request' && t(`reports.services.${payload.type}`);
  const text = dotted([service, ...(KINDS[kind].texts ?? []).map((field) => payload[field])]);

  return (
    <Card dense role="listitem">
      <Row gap={12} wrap>
        <RoundIcon icon={ICONS[kind] ?? 'clipboard-check-outline'} tone="green" />
        <Stack gap={1} needs={120}>
          <Row wrap gap={4} justify="space-between">
            <Text variant="rowTitle">{t(`outbox.kinds.${kind}`)}</Text>
            <EntryPill entry={entry} />
          </Row>
          <Text variant="secondary">{dotted([label, format.recentTime(entry.createdAt)])}</Text>
        </Stack>
      </Row>
      {Boolean(text) && <Text numberOfLines={entry.state === 'attention' ? undefined : 3}>{text}</Text>}
      {localPhotoPaths.length > 0 && (
        <Row wrap>
          {localPhotoPaths.map((photo, index) => (
            <Photo
              key={photo}
              photo={photo}
              label={t('outbox.photos.numbered', { number: index + 1 })}
              style={THUMBNAIL}
            />
          ))}
          <Text variant="secondary">{t('outbox.photos.progress', photoProgress([entry]))}</Text>
        </Row>
      )}
      <Trouble entry={entry} isHeldBack={isHeldBack} />
      {entry.state === 'attention' && <Actions entry={entry} onEdit={onEdit} />}
    </Card>
  );
}
