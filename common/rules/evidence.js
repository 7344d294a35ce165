// A move-out's evidence, item by item. The screens, the PDF and the inbox's counts all read it through here.
import { hasChanged, isException, lacksPhoto } from './moveOuts.js';

const WORST_FIRST = ['missing', 'damaged', 'ok'];

/** The rounds that have ended, and then the one that is being filled in. */
function allRounds({ rounds, round, answers, staffAnswers }) {
  if (rounds.some((ended) => ended.round === round)) return rounds;
  return [...rounds, { round, answers, staffAnswers, lateNotes: [], flaggedItemIds: [] }];
}

/** Of the rounds that have ended, the one that counts. Changes after a return count only once they are submitted. */
export function lastCountingRound(rounds) {
  const [latest, before] = [rounds.at(-1), rounds.at(-2)];
  return !latest?.submittedAt && before?.decision === 'returned' ? before : latest;
}

const repeats = (entry, earlier) =>
  entry.byUserId === earlier.byUserId &&
  !hasChanged(entry, earlier) &&
  (!entry.dispute || entry.dispute === earlier.dispute);

const addsTo = (entry, answer) =>
  entry.condition !== answer.condition || Boolean(entry.comment) || entry.photoKeys.length > 0;

/** A round's answer to an item, and after it what staff say otherwise. */
function answersIn(round, ofItem) {
  const answer = round?.answers.find(ofItem);
  return answer
    ? [answer, ...round.staffAnswers.filter((entry) => ofItem(entry) && addsTo(entry, answer))]
    : [];
}

/** Every answer and late note, oldest first, as `{ entry, round, isRepeat }`. */
function storyOf(rounds, ofItem) {
  return rounds.flatMap((round, index) => {
    const before = answersIn(rounds[index - 1], ofItem);
    const answers = answersIn(round, ofItem)
      .map((entry) => ({ entry, round, isRepeat: before.some((earlier) => repeats(entry, earlier)) }))
      .filter(({ isRepeat }) => round.submittedAt || !isRepeat);
    return [...answers, ...round.lateNotes.filter(ofItem).map((entry) => ({ entry, round }))];
  });
}

export const isStanding = (finding) => !finding.withdrawnAt;

/** The roles that can respond to a finding. */
export const PARTIES = ['resident', 'company'];

/** `agrees`, `disagrees` or `silent`, by a party's latest response. */
export function stanceOf({ responses }, role) {
  const latest = responses.findLast(({ byRole }) => byRole === role);
  if (!latest) return 'silent';
  return latest.agrees ? 'agrees' : 'disagrees';
}

const isDisputed = (finding) => PARTIES.some((role) => stanceOf(finding, role) === 'disagrees');

export const foundNothing = (inspection, findings) =>
  Boolean(inspection.isItemised) && !findings.some(({ inspectionId }) => inspectionId === inspection.id);

/**
 * One row for each item.
 *   answers      those of the round that counts: the resident's first, else staff's
 *   condition    the worst of them, or undefined
 *   story        all that was ever answered; `others` is what it adds to `answers`
 *   isException  it is damaged, missing or disputed, in an answer or in a late note on that round
 */
export function evidenceRows(moveOut, isDraft = moveOut.status === 'draft') {
  const rounds = allRounds(moveOut);
  const counting = isDraft ? rounds.at(-1) : lastCountingRound(moveOut.rounds);
  const before = rounds[rounds.indexOf(counting) - 1];
  const returned = before?.decision === 'returned' ? before : undefined;

  return moveOut.items.map((item) => {
    const ofItem = (entry) => entry.itemId === item.id;
    const answers = answersIn(counting, ofItem);
    const [earlier] = answersIn(returned, ofItem);
    const condition = WORST_FIRST.find((one) => answers.some((answer) => answer.condition === one));
    const photoKeys = answers.flatMap((answer) => answer.photoKeys);
    const findings = moveOut.findings.filter(ofItem);
    const story = storyOf(rounds, ofItem);
    const isOther = ({ entry, isRepeat }) =>
      entry.isLate || (!isRepeat && !answers.some((answer) => repeats(entry, answer)));
    return {
      item,
      answers,
      condition,
      photoKeys,
      story,
      others: story.filter(isOther),
      replaced: earlier && answers[0] && hasChanged(answers[0], earlier) ? earlier : undefined,
      isFlagged: [counting, returned].some((round) => round?.flaggedItemIds.includes(item.id)),
      isException: [...answers, ...(counting?.lateNotes.filter(ofItem) ?? [])].some(isException),
      isPhotoSkipped: Boolean(condition) && lacksPhoto(item, { condition, photoKeys }),
      moveInNotes: moveOut.moveInNotes.filter(ofItem),
      findings,
      isDamageFound: findings.some(isStanding),
    };
  });
}

/** The latest word that an item is damaged or missing: a finding, else an answer that counts, else any other. */
export const damageOf = ({ findings, answers, others }) =>
  [...others.map(({ entry }) => entry), ...answers, ...findings.filter(isStanding)].findLast(
    ({ condition }) => condition !== 'ok',
  );

export function tallyOf(rows) {
  const count = (test) => rows.filter(test).length;
  const findings = rows.flatMap((row) => row.findings).filter(isStanding);
  return {
    itemCount: rows.length,
    exceptionCount: count((row) => row.isException),
    damagedCount: count((row) => row.condition === 'damaged'),
    missingCount: count((row) => row.condition === 'missing'),
    photoCount: rows.flatMap((row) => row.photoKeys).length,
    skippedPhotoCount: count((row) => row.isPhotoSkipped),
    findingCount: findings.length,
    disputedFindingCount: findings.filter(isDisputed).length,
  };
}

/** Whether a move-out with this tally can be approved together with others. */
export const isClean = ({ exceptionCount, findingCount }) => !exceptionCount && !findingCount;
