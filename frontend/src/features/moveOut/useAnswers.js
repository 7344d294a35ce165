import { useAttempt } from '../../components';
import { enqueue } from '../../services/outbox/outbox';
import { useDraft } from '../../services/forms/useDraft';

const BLANK = { condition: null, comment: null, dispute: null, photoKeys: [] };
const NO_EDITS = {};

/**
 * Fills in the current round. An edit is a draft on the device at once. It goes to the outbox as an answer when
 * the item has a condition and is saved, and whatever is still a draft goes with Submit.
 */
export function useAnswers({ stayId, round, items, answerTo, ownAnswerTo }) {
  const attempt = useAttempt();
  const [edits, setEdits, clearEdits] = useDraft(`moveOut:${stayId}:${round}`, NO_EDITS);

  /** What the user edits. It starts from the item's condition, but never from someone else's words or photos. */
  const ownAnswerOf = ({ id }) => ({
    ...BLANK,
    condition: answerTo[id]?.condition,
    ...ownAnswerTo[id],
    ...edits[id],
  });
  const answerOf = (item) =>
    ownAnswerTo[item.id] || edits[item.id] ? ownAnswerOf(item) : { ...BLANK, ...answerTo[item.id] };

  function edit(item, changes) {
    const edited = { ...edits[item.id], ...changes };
    setEdits((current) => ({ ...current, [item.id]: edited }));
    return edited;
  }

  async function queue(item, edited) {
    const { condition, comment, dispute, photoKeys } = { ...ownAnswerOf(item), ...edited };
    if (!edited || !condition) return;
    const answer = { stayId, itemId: item.id, round, condition, comment, dispute, photoKeys };
    await enqueue('moveOutAnswer', answer, { label: item.label });
    // Anything typed meanwhile stays a draft.
    await setEdits((current) =>
      current[item.id] === edited ? { ...current, [item.id]: undefined } : current,
    );
  }

  const save = (item, changes) => attempt(queue(item, changes ? edit(item, changes) : edits[item.id]));

  async function submit(leavesAt, label) {
    for (const item of items) await queue(item, edits[item.id]);
    await enqueue('moveOutSubmit', { stayId, round, leavesAt }, { label });
    await clearEdits();
  }

  return {
    answerOf,
    ownAnswerOf,
    edit,
    save,
    submit,
    unanswered: items.filter((item) => !answerOf(item).condition),
  };
}
