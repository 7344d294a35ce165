import { Timeline } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';

const LOOKS = {
  booked: { icon: 'calendar-plus', tone: 'green' },
  dates: { icon: 'calendar-edit', tone: 'blue' },
  changeover: { icon: 'account-switch-outline', tone: 'amber' },
  left: { icon: 'logout', tone: 'amber' },
  moved: { icon: 'swap-horizontal', tone: 'blue' },
  swapped: { icon: 'swap-horizontal', tone: 'blue' },
  arrived: { icon: 'map-marker-check-outline', tone: 'green' },
  not_arrived: { icon: 'account-question-outline', tone: 'neutral' },
  no_show: { icon: 'account-cancel-outline', tone: 'red' },
  away: { icon: 'bag-suitcase-outline', tone: 'neutral' },
  project: { icon: 'briefcase-outline', tone: 'neutral' },
  note: { icon: 'note-text-outline', tone: 'neutral' },
  approved: { icon: 'check', tone: 'green' },
  cancelled: { icon: 'close', tone: 'red' },
  staff: { icon: 'lock-outline', tone: 'neutral' },
};

export function StayHistory({ history }) {
  const { t, format } = useText();
  const entries = history.map(({ id, kind, details, byName, at }) => {
    // A closing is labelled with its reason.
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
