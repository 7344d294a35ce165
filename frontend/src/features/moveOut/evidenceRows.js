import { hasChanged, isException } from '@tenant-housing/common/rules/moveOuts';

/**
 * Each item with all that is known about it, in the latest round that has ended or else in the draft.
 * `standsOut` puts it before the others: it is damaged, missing, disputed, changed, flagged or added to late.
 * `photoIndex` is the photo to show first: after a return, the first that was taken since.
 */
export function evidenceRows({ items, rounds, status, answerTo, moveInNotes, waitingSubmit }) {
  const isDraft = status === 'draft' || Boolean(waitingSubmit);
  const shown = isDraft ? undefined : rounds.at(-1);
  const before = rounds.at(isDraft ? -1 : -2);
  const returnedBefore = before?.decision === 'returned' ? before : undefined;

  return items.map((item) => {
    const ofItem = (entry) => entry.itemId === item.id;
    const answer = isDraft ? answerTo[item.id] : shown?.answers.find(ofItem);
    const earlier = returnedBefore?.answers.find(ofItem);
    const newPhoto = answer?.photoKeys.findIndex((photo) => !earlier?.photoKeys.includes(photo));
    const row = {
      item,
      answer,
      photoIndex: Math.max(newPhoto ?? 0, 0),
      replaced: answer && earlier && hasChanged(answer, earlier) ? earlier : undefined,
      flaggedIn: [shown, returnedBefore].find((round) => round?.flaggedItemIds.includes(item.id))?.round,
      moveInNotes: moveInNotes.filter(ofItem),
      lateNotes: rounds.flatMap((round) => round.lateNotes).filter(ofItem),
    };
    const standsOut =
      (answer && isException(answer)) || row.replaced || row.flaggedIn || row.lateNotes.length > 0;
    return { ...row, standsOut: Boolean(standsOut) };
  });
}
