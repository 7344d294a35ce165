import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { happeningOf } from '@tenant-housing/common/rules/cases';
import { dotted } from '@tenant-housing/common/text/names';
import { statusText } from '@tenant-housing/common/text/statuses';
import { Card, Skeleton, Stack, Text, Timeline } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { lastingKey } from '../../../services/outbox/useOutbox';
import { EntryPill } from '../../outbox';
import { REASON_LOOKS, STATUS_LOOKS } from '../caseLooks';
import { CasePhotos } from './CasePhotos';

const ASSIGNMENT = { icon: 'account-hard-hat-outline', tone: 'blue' };

const LOOKS = {
  ...REASON_LOOKS,
  note: { icon: 'lock-outline', tone: 'amber' },
  comment: { icon: 'comment-text-outline' },
  photos: { icon: 'image-outline' },
  assigned: ASSIGNMENT,
  unassigned: ASSIGNMENT,
  updated: { icon: 'update' },
};

function statusTitle({ from, to }, type, t) {
  const { openedAs } = CASE_KINDS[type];
  if (!from && to === 'new' && openedAs) return t(`inbox.events.${openedAs}`);
  return from === 'resolved' ? t('inbox.events.reopened') : statusText(t, type, to);
}

function lookOf(event, type, { t, format }) {
  const happening = happeningOf(event);
  if (happening === 'status') return { ...STATUS_LOOKS[event.to], title: statusTitle(event, type, t) };
  if (happening === 'scheduled')
    return {
      ...STATUS_LOOKS.scheduled,
      title: t('inbox.scheduledFor', { date: format.day(event.scheduledDate) }),
    };
  return { ...LOOKS[happening], title: t(`inbox.events.${happening}`, { name: event.assigneeName }) };
}

const eventOf = (entry, user) => ({
  photoKeys: [],
  ...entry.payload,
  id: entry.clientId,
  at: entry.createdAt,
  byName: user.name,
  entry,
});

function EventContent({ event, title }) {
  const { t } = useText();
  const { comment, photoKeys, droppedStep, entry, internal } = event;
  const content = (
    <Stack gap={6}>
      {Boolean(comment) && <Text>{comment}</Text>}
      <CasePhotos photoKeys={photoKeys} title={title} />
      {Boolean(droppedStep) && (
        <Text variant="secondary" tone="amber">
          {t('inbox.stepDropped', { step: t(`inbox.steps.${droppedStep}`) })}
        </Text>
      )}
      {entry && <EntryPill entry={entry} />}
    </Stack>
  );
  return internal ? (
    <Card dense tone="amber">
      {content}
    </Card>
  ) : (
    content
  );
}

/** What has happened to a case, oldest first, and after it what still waits in the outbox. */
export function CaseTimeline({ record, isLoading }) {
  const text = useText();
  const { t, format } = text;
  const { user } = useSession();
  const events = [...record.events, ...record.waiting.map((entry) => eventOf(entry, user))];

  const entries = events.map((event) => {
    const look = lookOf(event, record.type, text);
    return {
      ...look,
      // One write can make two events, but only one of them has its photos.
      key: event.photoKeys.length > 0 ? lastingKey(event) : event.id,
      time: format.recentTime(event.at),
      detail: dotted([event.byName, format.written(event.writtenAt, event.at)]),
      content: <EventContent event={event} title={look.title} />,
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
