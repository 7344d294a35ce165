import { isStanding } from '@tenant-housing/common/rules/evidence';
import { firstMoveOutDay } from '@tenant-housing/common/rules/moveOuts';
import { Card, Icon, Row, Text } from '../../../components';
import { useSession } from '../../../contexts/SessionContext';
import { DAMAGE_FOUND, STATUS_LOOKS } from '../looks';
import { useMoveOutText } from '../useMoveOutText';

const OVERDUE = { icon: 'clock-alert-outline', tone: 'red' };

function wordsFor(
  { status, stay, rounds, items, answerTo, overdue, findings },
  isResident,
  { t, format, quote, decider },
) {
  const latest = rounds.at(-1);
  const when = () => `${decider(latest)} · ${format.dayAndTime(latest.decidedAt)}`;
  const opensOn = format.date(firstMoveOutDay(stay));

  if (status === 'returned') return [quote(latest.note), when()];
  if (status === 'approved') {
    const count = findings.filter(isStanding).length;
    const closed = t('moveOut.status.approved');
    const note = latest.note && quote(latest.note);
    return count > 0
      ? [t('moveOut.findings.headline', { count }), `${closed} · ${when()}`, note]
      : [closed, when(), note];
  }
  if (status === 'submitted') {
    return [
      t('moveOut.status.waiting'),
      t('moveOut.status.sentAt', { time: format.dayAndTime(latest.submittedAt) }),
    ];
  }
  if (stay.closedAt) return [t('moveOut.status.closed'), t('moveOut.status.closedDetail')];
  if (status === 'withdrawn')
    return [
      t(`moveOut.status.${latest?.withdrawnFor ?? 'extended'}`),
      t('moveOut.status.opensOn', { date: opensOn }),
    ];
  if (isResident) return [t('moveOut.status.opensOn', { date: opensOn }), t('moveOut.status.reminder')];

  const progress = t('moveOut.checklist.progress', {
    answered: Object.keys(answerTo).length,
    total: items.length,
  });
  return [
    overdue ? t('moveOut.status.overdue', { date: format.day(stay.end) }) : t('moveOut.status.notSubmitted'),
    stay.moveOutStatus ? progress : t('moveOut.status.notStarted'),
  ];
}

/** Where the move-out stands, with the decision and who made it. */
export function StatusCard({ moveOut }) {
  const text = useMoveOutText();
  const { t } = text;
  const { user } = useSession();
  const { status, rounds, overdue } = moveOut;
  const isDamageFound = moveOut.findings.some(isStanding);
  const { icon, tone } = (isDamageFound && DAMAGE_FOUND) || (overdue && OVERDUE) || STATUS_LOOKS[status];
  const [headline, detail, note] = wordsFor(moveOut, user.role === 'resident', text);
  const labels = [
    overdue && t('home.phases.overdue.label'),
    status !== 'draft' && t(`status.${status}`),
    status !== 'draft' && rounds.length > 1 && t('moveOut.history.round', { round: rounds.length }),
    isDamageFound && t('moveOut.findings.title'),
  ].filter(Boolean);

  return (
    <Card tone={tone} role="status" style={{ gap: 4 }}>
      <Row gap={6}>
        <Icon name={icon} tone={tone} size={18} />
        <Text weight="semibold" tone={tone}>
          {labels.join(' · ') || t('moveOut.title')}
        </Text>
      </Row>
      <Text variant={headline.length > 80 ? 'section' : 'title'}>{headline}</Text>
      {Boolean(note) && <Text>{note}</Text>}
      <Text variant="secondary" tone={tone}>
        {detail}
      </Text>
    </Card>
  );
}
