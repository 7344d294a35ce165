import { hasChanged } from '@tenant-housing/common/rules/moveOuts';
import { Banner, Button, Card, ListCard, ListRow, Screen, SectionHeader } from '../../../components';
import { StaleNotice } from '../../../components/feedback/QueryState';
import { useSession } from '../../../contexts/SessionContext';
import { Findings, Inspections } from '../findings/Findings';
import { useAnswers } from '../useAnswers';
import { rowsOf } from '../useMoveOut';
import { useMoveOutText } from '../useMoveOutText';
import { isBy } from '../withWaiting';
import { CommentsRow } from './CommentsRow';
import { Evidence } from './Evidence';
import { History, ReportButton } from './History';
import { ItemRow } from './ItemRow';
import { StuckNotice } from './SendingState';
import { StatusCard } from './StatusCard';
import { WaitingCard } from './WaitingCard';

function LateNotesNotice({ moveOut: { rounds, stay } }) {
  const { t } = useMoveOutText();
  const { user } = useSession();
  if (!rounds.at(-1)?.lateNotes.some(isBy(user))) return null;
  return (
    <Banner
      icon="clock-outline"
      title={t('moveOut.notices.lateNotes.title')}
      message={t('moveOut.notices.lateNotes.body', { room: stay.roomLabel, property: stay.propertyName })}
    />
  );
}

function Frame({ moveOut, query, footer, children }) {
  const { t, place } = useMoveOutText();
  const rows = rowsOf(moveOut);
  const isApproved = moveOut.status === 'approved';
  return (
    <Screen
      title={t('moveOut.title')}
      subtitle={place(moveOut.stay)}
      footer={isApproved ? <ReportButton moveOut={moveOut} size="large" variant="primary" /> : footer}
      onRefresh={query.refetch}
    >
      <StaleNotice query={query} />
      <StuckNotice moveOut={moveOut} />
      {moveOut.waitingSubmit ? <WaitingCard moveOut={moveOut} /> : <StatusCard moveOut={moveOut} />}
      <LateNotesNotice moveOut={moveOut} />
      <Findings moveOut={moveOut} rows={rows} />
      <Inspections moveOut={moveOut} />
      {children}
      <Findings withdrawn moveOut={moveOut} rows={rows} />
      <History moveOut={moveOut} hasReport={isApproved} />
    </Screen>
  );
}

/** What a resident sees while there is nothing to fill in. */
export function Outcome({ moveOut, query, navigation }) {
  const { t } = useMoveOutText();
  const { stayId, stay, status, waitingSubmit } = moveOut;
  const isAhead = status === 'draft' && !stay.closedAt && !waitingSubmit;
  return (
    <Frame moveOut={moveOut} query={query}>
      {moveOut.rounds.length + moveOut.findings.length > 0 && <CommentsRow caseId={moveOut.id} />}
      {isAhead ? (
        <ListCard>
          <ListRow
            icon="clipboard-search-outline"
            tone="green"
            title={t('moveOut.moveIn.title')}
            subtitle={t('moveOut.status.seePhotos')}
            onPress={() => navigation.navigate('MoveInCheck', { stayId })}
          />
          <ListRow
            icon="message-text-outline"
            tone="blue"
            title={t('home.writeToOperator')}
            onPress={() => navigation.navigate('Messages')}
          />
        </ListCard>
      ) : (
        <Evidence rows={rowsOf(moveOut)} photoDates={moveOut.photoDates} />
      )}
    </Frame>
  );
}

/** A returned move-out opens on the note and the flagged items. */
export function Returned({ moveOut, query, navigation }) {
  const { t, format } = useMoveOutText();
  const { stayId, stay, items, rounds, flaggedItemIds } = moveOut;
  const { answerOf } = useAnswers(moveOut);
  const flagged = items.filter((item) => flaggedItemIds.includes(item.id));
  const toFix = flagged.filter((item) => {
    const returned = rounds.at(-1).answers.find((answer) => answer.itemId === item.id);
    return !answerOf(item).dispute && !hasChanged(answerOf(item), returned);
  });

  const onward =
    toFix.length > 0
      ? {
          label: t('moveOut.returned.fix', { count: toFix.length }),
          onPress: () => navigation.navigate('MoveOutItem', { stayId, itemId: toFix[0].id }),
        }
      : {
          label: t('moveOut.returned.toSummary'),
          onPress: () => navigation.navigate('MoveOutSummary', { stayId }),
        };

  return (
    <Frame moveOut={moveOut} query={query} footer={<Button size="large" {...onward} />}>
      {flagged.length > 0 && (
        <>
          <SectionHeader
            title={t('moveOut.returned.flaggedItems')}
            detail={t('moveOut.returned.stayEnds', { date: format.day(stay.end) })}
          />
          <ListCard>
            {flagged.map((item) => (
              <ItemRow
                key={item.id}
                {...{ stayId, item }}
                answer={answerOf(item)}
                detail={item.area}
                isFlagged={toFix.includes(item)}
              />
            ))}
          </ListCard>
        </>
      )}
      <Card flush>
        <ListRow
          icon="format-list-checks"
          tone="green"
          title={t('moveOut.returned.allItems')}
          subtitle={t('moveOut.returned.answersKept')}
          onPress={() => navigation.navigate('MoveOutChecklist', { stayId })}
        />
      </Card>
      <CommentsRow caseId={moveOut.id} />
    </Frame>
  );
}
