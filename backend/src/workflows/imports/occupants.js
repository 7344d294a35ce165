import { plainAddress } from '@tenant-housing/common/rules/emails';
import { occupantExtras, occupantInput } from '@tenant-housing/common/rules/inputs/imports';
import { LANGUAGES } from '@tenant-housing/common/rules/limits';
import { overlaps } from '@tenant-housing/common/rules/stays';
import { obstacleToInviting } from '../../services/invites/people.js';
import { addError, addNotice, checkCells, hasSameDates, isSound, namesRoomOf } from './entries.js';
import { hasLostLetters, personKey } from './namesakes.js';
import { recognisePeople } from './recognisePeople.js';

const USUAL_LANGUAGE = 'en';

/** A phone number or project that cannot be stored does not hold the booking back. */
function checkExtras(entry) {
  for (const [field, schema] of Object.entries(occupantExtras)) {
    const value = entry.given[field];
    const isUsable = schema.safeParse(value).success && !(field === 'phone' && /^\d+\.0+$/.test(value));
    entry[field] = isUsable ? value : '';
    if (!isUsable) addNotice(entry, `unusable_${field}`, { value });
  }
}

/** Checks each entry's person and dates. */
export function checkOccupants(entries, wholeList) {
  for (const entry of entries) {
    const { name, email, language, start, end } = entry.given;
    const dates = { start: start || (wholeList.start ?? ''), end: end || (wholeList.end ?? '') };
    checkCells(entry, occupantInput, { name, email: plainAddress(email), ...dates });
    checkExtras(entry);
    entry.language = LANGUAGES.includes(language) ? language : USUAL_LANGUAGE;
    if (language && language !== entry.language) addNotice(entry, 'other_language', { value: language });
    if (hasLostLetters(name)) addNotice(entry, 'lost_letters');
  }
}

/** Rows that repeat a stay to the day, as those of an export do, each get that stay as `sameStay`. */
function pairWithSameStays({ entries, stays }) {
  const free = new Set(stays.filter(({ closeReason }) => closeReason !== 'cancelled'));
  for (const isInRoom of [namesRoomOf, () => true]) {
    for (const entry of entries.filter(({ sameStay }) => !sameStay)) {
      entry.sameStay = [...free].findLast((stay) => hasSameDates(stay, entry) && isInRoom(entry, stay));
      free.delete(entry.sameStay);
    }
  }
  // A closed stay gives way to one that was booked in its place.
  for (const entry of entries.filter(({ sameStay }) => sameStay?.closedAt)) {
    const { history } = entry.sameStay;
    const isRebooked = [...free].some(
      (stay) => !stay.closedAt && stay.history !== history && overlaps(stay, entry),
    );
    if (isRebooked) entry.sameStay = undefined;
  }
}

/** Two rows of one person may share days only where two stored stays do, as on the day of a room change. */
function areTwoStays(one, other) {
  if (one.sameStay && other.sameStay) return true;
  const [kept, edited] = one.sameStay ? [one, other] : [other, one];
  const meetAt = (keptEdge, editedEdge) =>
    kept[keptEdge] === edited[editedEdge] &&
    kept.person.stays.some(
      (stay) => stay !== kept.sameStay && !stay.closedAt && stay[editedEdge] === kept[keptEdge],
    );
  return Boolean(kept.sameStay) && (meetAt('end', 'start') || meetAt('start', 'end'));
}

function refuseRepeats(entries) {
  const accepted = [];
  for (const entry of entries) {
    const stranger = accepted.find(
      ({ email, name }) => email && email === entry.email && personKey(name) !== personKey(entry.name),
    );
    const twin = accepted.find((earlier) => overlaps(earlier, entry) && !areTwoStays(earlier, entry));
    if (stranger) addError(entry, 'email', 'shared_address', { line: stranger.line, name: stranger.name });
    else if (twin)
      addError(entry, 'email', entry.email ? 'duplicate' : 'duplicate_name', { line: twin.line });
    else accepted.push(entry);
  }
}

const lacksOnlyDates = ({ start, end, errors }) => !start && !end && errors.length === 2;

/**
 * Gives each entry its `person`, and checks it against the rest of the list. With `mayLackDates`, a known person
 * whose row has none is unchanged.
 */
export async function identifyOccupants(call, entries, { mayLackDates } = {}) {
  const usable = entries.filter((entry) => isSound(entry) || (mayLackDates && lacksOnlyDates(entry)));
  await recognisePeople(call, usable);
  for (const person of new Set(usable.map((entry) => entry.person))) {
    pairWithSameStays(person);
    refuseRepeats(person.entries.filter(isSound).sort((one, other) => one.line - other.line));
  }

  for (const entry of usable) {
    const { person } = entry;
    entry.obstacle = person.id && obstacleToInviting(call.user, person);
    if (!entry.start && person.isVisible) {
      Object.assign(entry, { errors: [], action: 'unchanged' });
      addNotice(entry, 'no_dates');
    } else if (entry.obstacle && isSound(entry) && !(entry.sameStay && person.isVisible)) {
      addError(entry, 'email', entry.obstacle);
    } else if (!person.id && !entry.email) {
      addNotice(entry, 'no_address');
      if (entry.namesakes.some(({ companyId }) => companyId === entry.companyId))
        addNotice(entry, 'namesake');
    }
  }
}
