import { Timeline } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

const LOOKS = {
  booked: { icon: 'calendar-plus', tone: 'green' },
  dates: { icon: 'calendar-edit', tone: 'blue' },
  changeover: { icon: 'account-switch-outline', tone: 'amber' },
  left: { icon: 'logout', tone: 'amber' },
  moved: { icon: 'swap-horizontal', tone: 'blue' },
  note: { icon: 'note-text-outline', tone: 'neutral' },
  approved: { icon: 'check', tone: 'green' },
  cancelled: { icon: 'close', tone: 'red' },
  staff: { icon: 'lock-outline', tone: 'neutral' },
};

export function StayHistory({ history }) {
  const { t, format } = useText();
  const entries = history.map(({ id, kind, details, byName, at }) => {
    // A closing is told by its reason.
    const event = details.reason ?? kind;
    const periods = [
      details.oldStart && format.period(details.oldStart, details.oldEnd),
      details.start && format.period(details.start, details.end),
    ];
    return {
      key: id,
      ...LOOKS[event],
      title: t(`stays.history.${event}`),
      time: format.dateAndTime(at),
      detail: [periods.filter(Boolean).join(' → '), details.note, byName].filter(Boolean).join('\n'),
    };
  });
  return <Timeline entries={entries} />;
}
