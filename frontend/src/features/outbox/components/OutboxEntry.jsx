import { useLinkTo } from '@react-navigation/native';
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
import { useSession } from '../../../contexts/SessionContext';
import { KINDS } from '../../../outbox/kinds';
import { discardEntry, retryEntries, withdrawEntry } from '../../../services/outbox/outbox';
import { photoProgress } from '../../../services/outbox/useOutbox';
import { useIsOnline } from '../../../services/server/useConnection';
import { looksOf, nameOfEntry } from '../entryKinds';
import { EntryPill } from './EntryPill';

const THUMBNAIL = { width: 52, height: 52 };

/** Why it has not gone yet. `ahead` is the entry that must go first. */
function Holdup({ entry, ahead }) {
  const { t, errorText } = useText();
  const isOnline = useIsOnline();
  const { state, lastError, wasRefused, attempts } = entry;
  if (state === 'attention') {
    return <Banner tone="red" message={wasRefused ? errorText(lastError) : t('outbox.gaveUp')} />;
  }

  function reason() {
    if (ahead?.state === 'attention') return t('outbox.waitsFor.attention', { name: nameOfEntry(t, ahead) });
    if (!isOnline) return t('outbox.waitsFor.connection');
    if (ahead) return t('outbox.waitsFor.entry', { name: nameOfEntry(t, ahead) });
    return attempts > 0 ? t('outbox.attempts', { count: attempts }) : t('outbox.waitsFor.server');
  }
  return <Text variant="secondary">{reason()}</Text>;
}

function Actions({ entry, onEdit }) {
  const { t } = useText();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const linkTo = useLinkTo();
  const { clientId, kind, payload } = entry;
  const link = looksOf(kind).link(payload, useSession().user);
  const isStuck = entry.state === 'attention';
  const isEditable = entry.wasRefused && (KINDS[kind].texts || payload.photoKeys);

  async function remove(confirmLabel, removeEntry) {
    const question = { title: t('outbox.discardTitle'), message: t('outbox.discardMessage') };
    if (await confirm({ ...question, confirmLabel, danger: true })) await attempt(removeEntry(clientId));
  }

  const button = (label, onPress, variant = 'outline') => <Button grow {...{ label, onPress, variant }} />;
  return (
    <Row wrap>
      {Boolean(isEditable) && button(t('outbox.edit'), onEdit, 'tonal')}
      {isStuck &&
        button(t('outbox.retry'), () => attempt(retryEntries(clientId)), isEditable ? 'outline' : 'tonal')}
      {Boolean(link) && button(t('outbox.open'), () => linkTo(link))}
      {isStuck && button(t('outbox.discard'), () => remove(t('outbox.discard'), discardEntry))}
      {!isStuck &&
        !entry.mayBeStored &&
        button(t('outbox.withdraw'), () => remove(t('outbox.withdraw'), withdrawEntry))}
    </Row>
  );
}

export function OutboxEntry({ entry, ahead, onEdit }) {
  const { t, format } = useText();
  const { kind, payload, label, localPhotoPaths } = entry;
  const { icon, detail } = looksOf(kind);
  const text = dotted([detail?.(t, payload), ...(KINDS[kind].texts ?? []).map((field) => payload[field])]);

  return (
    <Card dense role="listitem">
      <Row gap={12} wrap>
        <RoundIcon icon={icon} tone="green" />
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
      <Holdup entry={entry} ahead={ahead} />
      <Actions entry={entry} onEdit={onEdit} />
    </Card>
  );
}
