import { useDraft } from '../../../services/forms/useDraft';

const NOTHING_SEEN = {};
const UNSEEN = { condition: null, comment: '', photoKeys: [] };

export const isDamage = ({ condition }) => condition === 'damaged' || condition === 'missing';

/** What staff have seen so far of each item, kept on the device until the inspection is saved. */
export function useFindingsDraft({ stayId, items }) {
  const [seen, setSeen, clear, { isRestored }] = useDraft(`findings:${stayId}`, NOTHING_SEEN);
  const seenOf = (item) => ({ ...UNSEEN, ...seen[item.id], itemId: item.id });
  return {
    seenOf,
    note: (item, changes) => setSeen((all) => ({ ...all, [item.id]: { ...all[item.id], ...changes } })),
    findings: items.map(seenOf).filter(isDamage),
    isRestored,
    clear,
  };
}
