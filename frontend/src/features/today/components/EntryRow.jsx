import { minutesOf } from '@tenant-housing/common/rules/timeClock';
import { Avatar, ListRow, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { EntryPill } from '../../outbox';
import { durationText } from '../durations';
import { RunningPill } from './RunningPill';

export function EntryRow({ entry, showsPerson, onPress }) {
  const { t, format } = useText();
  const { original } = entry;

  function period({ startedAt, endedAt }) {
    const formatEnd =
      endedAt && format.date(endedAt) === format.date(startedAt) ? format.time : format.dayAndTime;
    return `${format.time(startedAt)} – ${endedAt ? formatEnd(endedAt) : '…'}`;
  }

  return (
    <ListRow
      leading={showsPerson && <Avatar name={entry.staffName} />}
      title={entry.propertyName}
      subtitle={showsPerson ? `${period(entry)} · ${entry.staffName}` : period(entry)}
      trailing={
        entry.endedAt ? <Text weight="semibold">{durationText(t, minutesOf(entry))}</Text> : <RunningPill />
      }
      onPress={onPress}
    >
      {original && (
        <Text variant="caption">{t('today.entries.corrected', { period: period(original) })}</Text>
      )}
      {entry.tap && <EntryPill entry={entry.tap} />}
    </ListRow>
  );
}
