import { useAttempt } from '../../components';
import { enqueue } from '../../services/outbox/outbox';
import { useDraft } from '../../services/forms/useDraft';

const BLANK = { condition: null, comment: null, dispute: null, photoKeys: [] };
const NO_EDITS = {};

/**
 * Fills in the current round. An edit is a draft on the device at once. It goes to the outbox as an answer when
 * the item has a condition and is saved, and whatever is still a draft goes with Submit.
 */
export function useAnswers({ stayId, round, items, answerTo }) {
  const attempt = useAttempt();
  const [edits, setEdits, clearEdits] = useDraft(`moveOut:${stayId}:${round}`, NO_EDITS);

  const answerOf = (item) => ({ ...BLANK, ...answerTo[item.id], ...edits[item.id] });

  function edit(item, changes) {
    const edited = { ...edits[item.id], ...changes };
    setEdits((current) => ({ ...current, [item.id]: edited }));
    return edited;
  }

  async function queue(item, edited) {
    const { condition, comment, dispute, photoKeys } = { ...answerOf(item), ...edited };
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

  return { answerOf, edit, save, submit, unanswered: items.filter((item) => !answerOf(item).condition) };
}
