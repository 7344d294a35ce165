import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { EVENT_LOOKS } from '../moveOut';

export const SERVICE_ICONS = { cleaning: 'broom', repair: 'hammer-wrench', keys: 'key-variant' };

const DONE = { icon: 'check-circle', tone: 'green' };
const DROPPED = { icon: 'close-circle-outline', tone: 'neutral' };

export const STATUS_LOOKS = {
  new: { icon: 'star-four-points', tone: 'purple' },
  seen: { icon: 'eye-outline', tone: 'neutral' },
  in_progress: { icon: 'progress-wrench', tone: 'blue' },
  scheduled: { icon: 'calendar-check', tone: 'blue' },
  answered: { icon: 'reply', tone: 'blue' },
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  submitted: { icon: 'send', tone: 'blue' },
  returned: { icon: 'undo', tone: 'amber' },
  resolved: DONE,
  done: DONE,
  approved: DONE,
  accepted: DONE,
  cancelled: DROPPED,
  declined: DROPPED,
  withdrawn: DROPPED,
};

export const REASON_LOOKS = {
  ...EVENT_LOOKS,
  withdrawn: DROPPED,
  duplicate: { icon: 'content-duplicate', tone: 'neutral' },
  got_in: DONE,
  not_fixed: { icon: 'backup-restore', tone: 'red' },
  chased: { icon: 'bell-ring-outline', tone: 'amber' },
  urgent: { icon: 'alarm-light', tone: 'red' },
  not_urgent: { icon: 'alarm-light-off-outline', tone: 'neutral' },
};

export const iconOf = ({ type, serviceType, lockOut }) =>
  lockOut ? 'key-alert-outline' : (SERVICE_ICONS[serviceType] ?? CASE_KINDS[type].icon);

function placeOf(record, t, reader) {
  if (!record.propertyName && record.companyName) return reader.role === 'staff' && record.companyName;
  const isShared = record.propertyName && !record.roomLabel;
  return isShared ? t('reports.sharedAreasOf', { property: record.propertyName }) : placeName(record);
}

/** A case's `title`, and a `subtitle` with what the title leaves out of its type, place and person. */
export function headlineOf(record, t, reader, placeFirst = CASE_KINDS[record.type].isRoomJob) {
  const { type, status, serviceType, text, round } = record;
  // Residents see only their own cases.
  const reporterName = reader.role === 'resident' ? undefined : record.reporterName;
  const kind = t(`updates.types.${type}`);
  const place = placeOf(record, t, reader);
  // A line breaks before the name rather than inside it.
  const person = reporterName?.replaceAll(' ', '\u00a0');
  if (CASE_KINDS[type].isWritten) {
    const service = record.lockOut
      ? t('inbox.lockOut.title')
      : serviceType && t(`reports.services.${serviceType}`);
    const sort = (text && service) || kind;
    if (placeFirst) return { title: dotted([place, text || service]), subtitle: dotted([sort, person]) };
    return { title: text || service || kind, subtitle: dotted([sort, place, person]) };
  }
  if (placeFirst) return { title: dotted([place, kind]), subtitle: person };
  return {
    title: dotted([kind, reporterName]),
    subtitle: dotted([place, round > 1 && status !== 'draft' && t('inbox.round', { round })]),
  };
}
