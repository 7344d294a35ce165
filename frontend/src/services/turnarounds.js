import { keepPreviousData } from '@tanstack/react-query';
import { placeName } from '@tenant-housing/common/text/names';
import { useChecklistsAhead } from './checklists';
import { enqueue } from './outbox/outbox';
import { useWaiting } from './outbox/useOutbox';
import { usePagedList } from './server/usePagedList';
import { usePrefetch, useResource } from './server/useResource';
import { useWrite } from './server/useWrite';

const afterEntry = (room, entry) =>
  entry.kind === 'inspection'
    ? { ...room, entry, isInspected: true }
    : { ...room, entry, isCleaned: entry.payload.cleaned };

/** The rooms being vacated, with the inspections and the taps on "Cleaned" that still wait. A room's latest is its `entry`. */
export function useTurnarounds(filters) {
  const query = usePagedList('/turnarounds', filters, { placeholderData: keepPreviousData });
  const waiting = useWaiting(['roomCleaned', 'inspection'], query);
  const items = query.items.map((room) =>
    waiting.filter(({ payload }) => payload.stayId === room.id).reduce(afterEntry, room),
  );
  return { ...query, items };
}

export const useTurnaroundCounts = () => useResource('/turnarounds/counts').data?.properties ?? [];

export const queueCleaned = (room, cleaned) =>
  enqueue('roomCleaned', { stayId: room.id, cleaned, end: room.end }, { label: placeName(room) });

export const useAssignRooms = (stayIds) =>
  useWrite((assigneeId) => ({ url: '/turnaround-assignments', data: { stayIds, assigneeId } }));

const INSPECTIONS_KEPT = 25;

/** Prefetches the checklists of the next rooms to inspect or photograph. Each is fetched again when it is opened. */
export function useRoomWorkAhead(rooms) {
  const due = rooms.filter((room) => room.hasLeft && !room.isInspected).slice(0, INSPECTIONS_KEPT);
  usePrefetch(due.map(({ id }) => `/stays/${id}/move-out`));
  useChecklistsAhead(
    rooms.filter((room) => room.hasLeft && room.photosDue > 0).map(({ roomId }) => ({ id: roomId })),
  );
}
