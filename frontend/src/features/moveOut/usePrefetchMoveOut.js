import { addDays } from '@tenant-housing/common/rules/dates';
import { isMoveInCheckOpen } from '@tenant-housing/common/rules/moveOuts';
import { moveOutOpensOn } from '@tenant-housing/common/rules/stays';
import { useStoredMoveOut } from '../../services/moveOuts';
import { serverNow } from '../../services/server/serverClock';
import { usePhotosAhead } from '../../services/photos/usePhotosAhead';
import { useToday } from '../../services/server/useToday';

const DAYS_AHEAD = 7;

/** Caches every picture that filling in `moveOut` shows. */
export function usePhotosOffline(moveOut) {
  const { items = [], moveInNotes = [], answers = [], findings = [] } = moveOut ?? {};
  usePhotosAhead([
    ...items.map((item) => item.referencePhotoKey),
    ...[...moveInNotes, ...answers, ...findings].flatMap((entry) => entry.photoKeys),
  ]);
}

const isNeededSoon = (stay, today) =>
  Boolean(stay.moveOutStatus) ||
  addDays(today, DAYS_AHEAD) >= moveOutOpensOn(stay) ||
  isMoveInCheckOpen(stay, serverNow());

/** Prefetches a stay's checklist and photos, so that its move-out can be started without a connection. */
export function usePrefetchMoveOut(stay) {
  const today = useToday();
  const enabled = Boolean(stay) && !stay.closedAt && stay.start <= today && isNeededSoon(stay, today);
  const { data } = useStoredMoveOut(stay?.id, { enabled });
  usePhotosOffline(enabled ? data : undefined);
}
