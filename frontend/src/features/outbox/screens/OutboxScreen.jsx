import { useState } from 'react';
import { Button, EmptyState, Screen, Stack, Text, useBusyAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { waitsFor } from '../../../outbox/order';
import { retryEntries } from '../../../services/outbox/outbox';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { EditEntryDialog } from '../components/EditEntryDialog';
import { OutboxEntry } from '../components/OutboxEntry';

// A day of reference photos is hundreds of entries, and only the first in line need to be seen.
const SHOWN = 50;

export function OutboxScreen() {
  const { t } = useText();
  const entries = useUnsent();
  const [editedId, setEditedId] = useState(null);
  const [isRetrying, attempt] = useBusyAttempt();

  const stuck = entries.filter((entry) => entry.state === 'attention');
  const inLine = entries.filter((entry) => entry.state !== 'attention');
  const edited = stuck.find((entry) => entry.clientId === editedId);

  const retryAll = () => attempt(retryEntries());

  if (entries.length === 0) {
    return (
      <Screen title={t('outbox.title')}>
        <EmptyState
          icon="check-all"
          tone="green"
          title={t('outbox.emptyTitle')}
          message={t('outbox.explanation')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('outbox.title')}
      footer={
        <Button
          size="large"
          icon="refresh"
          label={t('outbox.retryAll')}
          busy={isRetrying}
          onPress={retryAll}
        />
      }
    >
      <Text color="secondary">{t('outbox.explanation')}</Text>
      <Stack role="list">
        {[...stuck, ...inLine].slice(0, SHOWN).map((entry) => (
          <OutboxEntry
            key={entry.clientId}
            entry={entry}
            ahead={waitsFor(entry, entries)}
            onEdit={() => setEditedId(entry.clientId)}
          />
        ))}
      </Stack>
      {entries.length > SHOWN && (
        <Text color="secondary" align="center">
          {t('outbox.more', { count: entries.length - SHOWN })}
        </Text>
      )}
      {edited && <EditEntryDialog entry={edited} onClose={() => setEditedId(null)} />}
    </Screen>
  );
}
