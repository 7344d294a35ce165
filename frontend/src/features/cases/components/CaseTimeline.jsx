import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { statusText } from '@tenant-housing/common/text/statuses';
import { Skeleton, Stack, Text, Timeline } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { EntryPill } from '../../outbox';
import { STATUS_LOOKS } from '../caseLooks';
import { CasePhotos } from './CasePhotos';

function happening(
  { from, to, assigns, assigneeName, scheduledDate, comment, photoKeys },
  type,
  { t, format },
) {
  if (assigns && from === to) {
    const title = assigneeName
      ? t('inbox.events.assigned', { name: assigneeName })
      : t('inbox.events.unassigned');
    return { icon: 'account-hard-hat-outline', tone: 'blue', title };
  }
  if (scheduledDate) {
    return { ...STATUS_LOOKS.scheduled, title: t('inbox.scheduledFor', { date: format.day(scheduledDate) }) };
  }
  const { openedAs } = CASE_KINDS[type];
  if (!from && to === 'new' && openedAs) return { ...STATUS_LOOKS.new, title: t(`inbox.events.${openedAs}`) };
  if (from !== to) {
    const title = from === 'resolved' ? t('inbox.events.reopened') : statusText(t, type, to);
    return { ...STATUS_LOOKS[to], title };
  }
  if (comment) return { icon: 'comment-text-outline', title: t('outbox.fields.comment') };
  if (photoKeys.length > 0) return { icon: 'image-outline', title: t('outbox.photos.title') };
  return { icon: 'update', title: t('inbox.events.updated') };
}

const eventOf = (entry, user) => ({
  photoKeys: [],
  ...entry.payload,
  id: entry.clientId,
  at: entry.createdAt,
  byName: user.name,
  entry,
});

/** What has happened to a case, oldest first, and after it what still waits in the outbox. */
export function CaseTimeline({ record, isLoading }) {
  const text = useText();
  const { t, format } = text;
  const { user } = useSession();
  const events = [...record.events, ...record.waiting.map((entry) => eventOf(entry, user))];

  const entries = events.map((event) => {
    const look = happening(event, record.type, text);
    return {
      ...look,
      key: event.id,
      time: format.recentTime(event.at),
      detail: event.byName,
      content: (
        <Stack gap={6}>
          {Boolean(event.comment) && <Text>{event.comment}</Text>}
          <CasePhotos photoKeys={event.photoKeys} title={look.title} />
          {event.entry && <EntryPill entry={event.entry} />}
        </Stack>
      ),
    };
  });

  return (
    <>
      {record.isOutline &&
        (isLoading ? <Skeleton height={44} /> : <Text variant="secondary">{t('ui.offlineMessage')}</Text>)}
      {entries.length > 0 && <Timeline entries={entries} />}
    </>
  );
}
