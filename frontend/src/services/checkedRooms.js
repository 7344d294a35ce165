import { useDraft } from './useDraft';

/** The stays whose move-in check was finished on this device, and how to add one. It only tidies Home. */
export function useCheckedRooms() {
  const [stayIds, setStayIds] = useDraft('checkedRooms', []);
  return {
    isChecked: (stayId) => stayIds.includes(stayId),
    markChecked: (stayId) => setStayIds([...new Set([...stayIds, stayId])]),
  };
}
