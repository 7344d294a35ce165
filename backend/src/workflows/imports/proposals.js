import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy } from '../../groupBy.js';
import { isFree } from './calendar.js';

/** How many of the entries a property could take. It tries twice as many as it has rooms, and books nothing. */
function capacity(rooms, entries) {
  const copies = rooms.map(({ stays }) => ({ stays: [...stays] }));
  const placed = entries.slice(0, rooms.length * 2).filter((entry) => {
    const room = copies.find((copy) => isFree(copy, entry));
    return room?.stays.push(entry);
  });
  return placed.length;
}

/** Properties that hold everyone come first, then those where colleagues live, then the roomiest. */
function rankProperties(rooms, entries, colleagues) {
  const colleaguesAt = groupBy(colleagues, ({ bookedRoom }) => bookedRoom?.propertyId);
  return [...groupBy(rooms, ({ propertyId }) => propertyId)]
    .map(([propertyId, own]) => {
      const places = capacity(own, entries);
      const company = colleaguesAt.get(propertyId)?.length ?? 0;
      return { own, places, company, holdsAll: places === entries.length };
    })
    .sort(
      (one, other) =>
        other.holdsAll - one.holdsAll || other.company - one.company || other.places - one.places,
    )
    .map(({ own }) => own);
}

/**
 * Finds a room that `fits` for each entry, keeping the crew in as few properties as it can and each person in
 * one room. `take(entry, room)` must hold the room. Returns the entries that are left over.
 */
export async function proposeRooms(entries, rooms, { colleagues, fits = isFree, take }) {
  const waiting = new Set([...entries].sort((one, other) => one.start.localeCompare(other.start)));
  if (waiting.size === 0) return [];
  const rotations = groupBy(waiting, ({ person }) => person);

  for (const own of rankProperties(rooms, [...waiting], colleagues)) {
    // Rooms only fill up, so the search for one period goes on where it stopped.
    const searchedUpTo = new Map();
    for (const entry of waiting) {
      const period = entry.start + entry.end;
      let index = searchedUpTo.get(period) ?? 0;
      while (index < own.length && !fits(own[index], entry)) index += 1;
      searchedUpTo.set(period, index);
      if (index === own.length) continue;
      for (const rotation of rotations.get(entry.person)) {
        if (fits(own[index], rotation) && waiting.delete(rotation)) take(rotation, own[index]);
      }
    }
    if (waiting.size === 0) break;
    await nextTurn();
  }
  return [...waiting];
}
