import { damageOf } from '@tenant-housing/common/rules/evidence';
import { lastDayOf } from '@tenant-housing/common/rules/stays';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { View } from 'react-native';
import {
  Avatar,
  Banner,
  Button,
  DraftNotice,
  PersonButton,
  Pill,
  QueryState,
  Row,
  Stack,
  Text,
} from '../../../components';
import { hasContent, StaleNotice } from '../../../components/feedback/QueryState';
import { PageScroll, usePageInsets } from '../../../components/screen/scrolling';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { Findings, Inspections } from '../findings/Findings';
import { useDecision } from '../useDecision';
import { useDepartureText } from '../useDepartureText';
import { useIsRoomy } from '../useIsRoomy';
import { rowsOf, useMoveOut } from '../useMoveOut';
import { useMoveOutText } from '../useMoveOutText';
import { DecisionFooter } from './DecisionFooter';
import { Evidence } from './Evidence';
import { History } from './History';
import { Note } from './Note';
import { StuckNotice } from './SendingState';
import { DefectButton, StaffTools } from './StaffTools';
import { StatusCard } from './StatusCard';
import { WaitingCard } from './WaitingCard';

const WIDEST = 1040;

/** Wider than a column of reading, so that two photos and their remarks fit side by side. */
export const useReviewColumn = () => ({ ...usePageInsets().column, maxWidth: WIDEST });

function Heading({ moveOut: { stay, status, rounds, departure, inspections } }) {
  const { t, format } = useMoveOutText();
  const departureText = useDepartureText();
  const isRoomy = useIsRoomy();
  const { timeZone } = useSession().settings;
  const isSubmitted = status === 'submitted';
  const facts = [
    placeName(stay),
    format.period(stay.start, lastDayOf(stay, timeZone)),
    isSubmitted && departureText(departure),
    isSubmitted && inspections.length === 0 && t('moveOut.review.notInspected'),
  ];
  return (
    <Row gap={12} wrap>
      <Avatar name={stay.userName} />
      <Stack gap={0} needs={200}>
        <Row gap={0}>
          <Text variant={isRoomy ? 'title' : 'rowTitle'} heading={2}>
            {isRoomy ? `${t('moveOut.title')} · ${stay.userName}` : stay.userName}
          </Text>
          <PersonButton inLine userId={stay.userId} name={stay.userName} />
        </Row>
        <Text variant="secondary">{dotted(facts)}</Text>
      </Stack>
      {isSubmitted && rounds.length > 1 && (
        <Pill icon="history" label={t('moveOut.history.round', { round: rounds.length })} />
      )}
    </Row>
  );
}

function Standing({ moveOut, decision }) {
  const { t } = useMoveOutText();
  const { stay, status, waitingSubmit } = moveOut;
  const { note } = decision.form.values;
  if (waitingSubmit) return <WaitingCard moveOut={moveOut} />;
  if (decision.isOpen) {
    return (
      decision.isEarly && (
        <Banner tone="amber" message={t('moveOut.review.stillThere', { name: stay.userName })} />
      )
    );
  }
  if (status === 'submitted')
    return <Banner message={t('moveOut.review.companyDecides', { company: stay.companyName })} />;
  return (
    <>
      <StatusCard moveOut={moveOut} />
      {Boolean(note) && !decision.form.isSubmitting && (
        <Note icon="pencil-outline" title={t('moveOut.review.unsentNote')} comment={note} />
      )}
    </>
  );
}

function FlagButton({ item, decision }) {
  const { t } = useMoveOutText();
  const isFlagged = decision.flags.includes(item.id);
  const label = isFlagged ? t('moveOut.review.flagged') : t('moveOut.review.flag');
  return (
    <Button
      role="checkbox"
      aria-checked={isFlagged}
      grow={useIsRoomy()}
      variant={isFlagged ? 'danger' : 'outline'}
      icon={isFlagged ? 'flag' : 'flag-outline'}
      label={label}
      aria-label={`${label}: ${item.label}`}
      onPress={() => decision.toggleFlag(item.id)}
    />
  );
}

function Review({ moveOut, query, column, onDecided }) {
  const styles = useStyles(makeStyles);
  const isStaff = useSession().user.role === 'staff';
  const decision = useDecision(moveOut, onDecided);
  const rows = rowsOf(moveOut);
  const controlsFor = (row) => ({
    flag: decision.isOpen && <FlagButton item={row.item} decision={decision} />,
    action: isStaff && !row.isDamageFound && damageOf(row) && <DefectButton moveOut={moveOut} row={row} />,
  });

  return (
    <View style={styles.pane}>
      <PageScroll contentContainerStyle={[column, styles.content]}>
        <StaleNotice query={query} />
        <Heading moveOut={moveOut} />
        <StuckNotice moveOut={moveOut} />
        <Standing moveOut={moveOut} decision={decision} />
        {decision.isOpen && <DraftNotice form={decision.form} />}
        {isStaff && <StaffTools moveOut={moveOut} />}
        <Findings moveOut={moveOut} rows={rows} />
        <Inspections moveOut={moveOut} />
        <Evidence
          rows={rows}
          photoDates={moveOut.photoDates}
          flags={decision.isOpen ? decision.flags : []}
          controlsFor={controlsFor}
        />
        <Findings withdrawn moveOut={moveOut} rows={rows} />
        <History moveOut={moveOut} />
      </PageScroll>
      {decision.isOpen && (
        <View style={styles.footer}>
          <Stack gap={6} style={column}>
            <DecisionFooter decision={decision} name={moveOut.stay.userName} />
          </Stack>
        </View>
      )}
    </View>
  );
}

/** A contact's or staff member's view of a move-out. It fills its parent, and scrolls above its own footer. */
export function MoveOutReview({ stayId, onDecided }) {
  const styles = useStyles(makeStyles);
  const column = useReviewColumn();
  const { query, moveOut } = useMoveOut(stayId);
  if (hasContent(query)) return <Review key={stayId} {...{ moveOut, query, column, onDecided }} />;
  return (
    <View style={[styles.pane, column, styles.content]}>
      <QueryState query={query} />
    </View>
  );
}

const makeStyles = ({ colors }) => ({
  pane: { flex: 1 },
  content: { gap: 12, paddingVertical: 16 },
  footer: {
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
});
