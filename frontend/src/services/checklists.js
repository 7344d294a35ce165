import { keepPreviousData } from '@tanstack/react-query';
import { inLanguage } from '@tenant-housing/common/rules/checklists';
import { addDays } from '@tenant-housing/common/rules/dates';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { useMemo, useState } from 'react';
import { useText } from '../contexts/LanguageContext';
import { api } from './server/api';
import { enqueue } from './outbox/outbox';
import { serverNow } from './server/serverClock';
import { useWaiting } from './outbox/useOutbox';
import { usePagedList } from './server/usePagedList';
import { usePrefetch, useResource } from './server/useResource';
import { useToday } from './server/useToday';
import { useWrite } from './server/useWrite';

const TEMPLATES = '/checklist-templates';
const ROOMS_FETCHED_AHEAD = 25;
const DUE_WITHIN_DAYS = 7;
const DUE_SHOWN = 3;

const checklistUrl = (roomId) => `/rooms/${roomId}/checklist`;

/** A room's checklist, and its `items` in the reader's language, with photos from the outbox laid over them. */
export function useRoomChecklist(roomId) {
  const { language } = useText();
  const query = useResource(checklistUrl(roomId));
  const waiting = useWaiting('referencePhoto', query);

  const items = useMemo(() => {
    const entries = new Map(waiting.map((entry) => [entry.payload.itemId, entry]));
    return (query.data?.items ?? []).map((stored) => {
      const item = inLanguage(stored, language);
      const entry = entries.get(item.id);
      if (!entry) return item;
      const { referencePhotoKey, takenAt } = entry.payload;
      return { ...item, entry, referencePhotoKey, referenceTakenAt: takenAt, needsRetake: false };
    });
  }, [query.data, waiting, language]);

  return { query, items };
}

export const queueReferencePhoto = (itemId, referencePhotoKey, label) =>
  enqueue('referencePhoto', { itemId, referencePhotoKey, takenAt: serverNow().toISOString() }, { label });

export const useAddItem = (roomId) => useWrite((data) => ({ url: `/rooms/${roomId}/checklist-items`, data }));

export const useRetireItem = () => useWrite((itemId) => ({ url: `/checklist-items/${itemId}/retire` }));

export const useSetPhotoWanted = (itemId) =>
  useWrite((photoWanted) => ({
    method: 'put',
    url: `/checklist-items/${itemId}/photo-wanted`,
    data: { photoWanted },
  }));

export const useReorderItems = (roomId) =>
  useWrite((itemIds) => ({ method: 'put', url: `/rooms/${roomId}/checklist-order`, data: { itemIds } }));

export const useCoverage = (filters) => usePagedList('/reference-coverage', filters);

/** The first page of the rooms that lack something, next arrival first. */
export const useRoomsInNeed = () => useCoverage({ need: 'any' }).items;

/** The first of those that someone moves into within a week. Their checklists are prefetched. */
export function useRoomsDue() {
  const lastDay = addDays(useToday(), DUE_WITHIN_DAYS);
  const rooms = useRoomsInNeed()
    .filter(({ nextArrival }) => nextArrival && nextArrival <= lastDay)
    .slice(0, DUE_SHOWN);
  useChecklistsAhead(rooms);
  return rooms;
}

export const useCoverageFilters = (filters) =>
  useResource('/reference-coverage/filters', filters, { placeholderData: keepPreviousData });

export const fetchCoverageIds = async (params) => (await api.get('/reference-coverage/ids', { params })).ids;

export const useChecklistsAhead = (rooms) =>
  usePrefetch(rooms.slice(0, ROOMS_FETCHED_AHEAD).map(({ id }) => checklistUrl(id)));

export const useTemplates = () => useResource(TEMPLATES);

export const useAddFurnishedRoom = () => useWrite(() => ({ url: `${TEMPLATES}/furnished-room` }));

/** Adds a template, or changes the one with this `id`. */
export const useSaveTemplate = () =>
  useWrite(({ id, ...data }) =>
    id ? { method: 'put', url: `${TEMPLATES}/${id}`, data } : { url: TEMPLATES, data },
  );

export const useRemoveTemplate = () => useWrite((id) => ({ url: `${TEMPLATES}/${id}/remove` }));

/**
 * `run(id, roomIds)` goes in batches, so that no request holds up the server, and resolves with a text that says
 * what changed. A repeat adds nothing twice.
 */
export function useApplyTemplate() {
  const batch = useWrite(({ id, roomIds }) => ({ url: `${TEMPLATES}/${id}/apply`, data: { roomIds } }));
  const { t } = useText();
  const [roomsDone, setRoomsDone] = useState(null);

  async function run(id, roomIds) {
    let count = 0;
    try {
      for (let first = 0; first < roomIds.length; first += LIMITS.templateRooms) {
        setRoomsDone(first);
        const some = roomIds.slice(first, first + LIMITS.templateRooms);
        count += (await batch.run({ id, roomIds: some })).changedRoomCount;
      }
      return count > 0 ? t('checklists.apply.done', { count }) : t('checklists.apply.nothingNew');
    } finally {
      setRoomsDone(null);
    }
  }

  return { run, roomsDone, isPending: roomsDone !== null, error: batch.error };
}
