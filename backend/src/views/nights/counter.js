// The rules by which a room's nights are counted. Nights are numbered from the first of the period.
import { addDays, dateIn, daysBetween, startOfDay } from '@tenant-housing/common/rules/dates';

// A night holds one of these, or the index of the stay that it is booked for.
const NOT_COUNTED = -1;
const EMPTY = -2;
const BLOCKED = -3;

export const noNights = () => ({ booked: 0, away: 0, blocked: 0, empty: 0 });

export function addNights(sum, { booked, away, blocked = 0, empty = 0 }) {
  sum.booked += booked;
  sum.away += away;
  sum.blocked += blocked;
  sum.empty += empty;
  return sum;
}

/** For a stay that closed before it began, this is before its start, and it has no nights. */
export function lastNightOf({ end, closedAt }, timeZone) {
  const closedOn = closedAt ? dateIn(timeZone, closedAt) : end;
  return closedOn < end ? closedOn : end;
}

/**
 * `countRoom(room)` gives a room's figures, and sets `booked` and `away` on each of its stays.
 * `nights` holds, for each date, the figures of all the rooms counted so far.
 */
export function nightCounter({ from, to }, timeZone) {
  const length = daysBetween(from, to) + 1;
  const nights = Array.from({ length }, (_, night) => ({ date: addDays(from, night), ...noNights() }));
  const numbers = new Map(nights.map(({ date }, night) => [date, night]));
  const firstNight = (date) => numbers.get(date) ?? (date < from ? 0 : length);
  const nightAfter = (date) => (numbers.get(date) ?? (date < from ? -1 : length - 1)) + 1;

  const uses = new Int32Array(length);

  // Finding the date of each closing would be slow, and few stays close before their last day.
  const dayStarts = new Map();
  function closedEarly({ end, closedAt }) {
    if (!closedAt) return false;
    if (!dayStarts.has(end)) dayStarts.set(end, startOfDay(timeZone, end));
    return closedAt < dayStarts.get(end);
  }

  /** Later stays are laid over earlier ones. */
  function layOut({ contracts, stays }) {
    const fillUnderContract = (use, first, after) => {
      uses.fill(NOT_COUNTED, first, after);
      for (const { start, end } of contracts) {
        uses.fill(use, Math.max(first, firstNight(start)), Math.min(after, nightAfter(end ?? to)));
      }
    };
    fillUnderContract(EMPTY, 0, length);
    stays.forEach((stay, index) => {
      const first = firstNight(stay.start);
      const after = nightAfter(closedEarly(stay) ? lastNightOf(stay, timeZone) : stay.end);
      if (stay.userId) uses.fill(index, first, after);
      else fillUnderContract(BLOCKED, first, after);
    });
  }

  function countAway(stay, index) {
    let count = 0;
    for (const period of stay.awayPeriods?.split(' ') ?? []) {
      const [start, end] = period.split('/');
      for (let night = firstNight(start), after = nightAfter(end); night < after; night++) {
        if (uses[night] !== index) continue;
        count++;
        nights[night].away++;
      }
    }
    return count;
  }

  function countRoom(room) {
    layOut(room);
    const figures = noNights();
    room.stays.forEach((stay, index) => (stay.away = countAway(stay, index)));
    for (let night = 0; night < length; night++) {
      const use = uses[night];
      if (use === EMPTY) {
        figures.empty++;
        nights[night].empty++;
      } else if (use === BLOCKED) {
        figures.blocked++;
        nights[night].blocked++;
      } else if (use !== NOT_COUNTED) {
        room.stays[use].booked++;
        nights[night].booked++;
      }
    }
    return room.stays.reduce(addNights, figures);
  }

  return { nights, countRoom };
}
