import { minutesOf } from '@tenant-housing/common/rules/timeClock';
import { dotted } from '@tenant-housing/common/text/names';
import { Avatar, ListRow, Pill, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { EntryPill } from '../../outbox';
import { durationText } from '../durations';
import { RunningPill } from './RunningPill';

function Duration({ entry }) {
  const { t } = useText();
  if (entry.voided) return <Pill icon="cancel" label={t('today.entries.voided')} />;
  return entry.endedAt ? <Text weight="semibold">{durationText(t, minutesOf(entry))}</Text> : <RunningPill />;
}

export function EntryRow({ entry, showsPerson, onPress }) {
  const { t, format } = useText();
  const { original, correctedAt, correctedBy } = entry;

  const timeOf = (instant) =>
    format.date(instant) === format.date(entry.startedAt) ? format.time(instant) : format.dayAndTime(instant);
  const period = ({ startedAt, endedAt }) => `${timeOf(startedAt)} – ${endedAt ? timeOf(endedAt) : '…'}`;

  function history() {
    if (!original) return t('today.entries.added');
    const was = dotted([period(original), original.propertyId !== entry.propertyId && original.propertyName]);
    return was !== period(entry) && t('today.entries.corrected', { period: was });
  }
  const isByColleague = correctedBy && correctedBy !== entry.staffId;
  const author = isByColleague && t('today.entries.changedBy', { name: entry.correctorName });
  const note = correctedAt && dotted([history(), author]);

  return (
    <ListRow
      leading={showsPerson && <Avatar name={entry.staffName} />}
      title={entry.propertyName}
      subtitle={dotted([period(entry), showsPerson && entry.staffName])}
      trailing={<Duration entry={entry} />}
      onPress={onPress}
    >
      {Boolean(note) && <Text variant="caption">{note}</Text>}
      {entry.tap && <EntryPill entry={entry.tap} />}
    </ListRow>
  );
}
