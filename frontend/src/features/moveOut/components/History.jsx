import { dotted, placeName } from '@tenant-housing/common/text/names';
import { Fragment } from 'react';
import { Button, Card, Divider, SectionHeader, Text, Timeline, useBusyAttempt } from '../../../components';
import { downloadEvidence } from '../../../services/moveOuts';
import { STATUS_LOOKS } from '../looks';
import { useMoveOutText } from '../useMoveOutText';

function Round({ round, isNumbered }) {
  const { t, format, quote, decider, leaving } = useMoveOutText();
  const { decision, submittedAt, leavesAt } = round;
  const entries = [
    decision && {
      key: 'decision',
      ...STATUS_LOOKS[decision],
      title: t(`status.${decision}`),
      time: format.recentTime(round.decidedAt),
      detail: [
        round.note && quote(round.note),
        round.withdrawnFor && t(`moveOut.status.${round.withdrawnFor}`),
        decider(round),
      ]
        .filter(Boolean)
        .join('\n'),
    },
    submittedAt && {
      key: 'submission',
      ...STATUS_LOOKS.submitted,
      title: round.round > 1 ? t('moveOut.history.resubmitted') : t('status.submitted'),
      time: format.recentTime(submittedAt),
      detail: dotted([
        round.submittedByName,
        format.written(round.writtenAt, submittedAt),
        leavesAt && leaving(leavesAt),
      ]),
    },
  ];
  return (
    <>
      {isNumbered && (
        <Text variant="label" heading={3}>
          {t('moveOut.history.round', { round: round.round })}
        </Text>
      )}
      <Timeline entries={entries.filter(Boolean)} />
    </>
  );
}

export function ReportButton({ moveOut: { stayId, stay }, ...props }) {
  const { t } = useMoveOutText();
  const [isBusy, attempt] = useBusyAttempt();

  function share() {
    const name = `${t('moveOut.title')} ${placeName(stay)} ${stay.end}.pdf`;
    return attempt(downloadEvidence(stayId, name));
  }

  return (
    <Button
      variant="outline"
      icon="file-pdf-box"
      label={t('moveOut.history.report')}
      busy={isBusy}
      onPress={share}
      {...props}
    />
  );
}

/** Every round, newest first, and the PDF that holds it all, unless the screen `hasReport` elsewhere. */
export function History({ moveOut, hasReport }) {
  const { t } = useMoveOutText();
  const { rounds, inspections, moveInNotes } = moveOut;
  return (
    <>
      {rounds.length > 0 && (
        <>
          <SectionHeader title={t('moveOut.history.title')} />
          <Card dense>
            {[...rounds].reverse().map((round, index) => (
              <Fragment key={round.round}>
                {index > 0 && <Divider />}
                <Round round={round} isNumbered={rounds.length > 1} />
              </Fragment>
            ))}
          </Card>
        </>
      )}
      {!hasReport && rounds.length + inspections.length + moveInNotes.length > 0 && (
        <ReportButton moveOut={moveOut} />
      )}
    </>
  );
}
