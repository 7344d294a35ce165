import { occupantInput } from '@tenant-housing/common/rules/inputs/imports';
import { LANGUAGES } from '@tenant-housing/common/rules/limits';
import { overlaps } from '@tenant-housing/common/rules/stays';
import { groupBy } from '../../groupBy.js';
import { visibleStays } from '../../policies/stays.js';
import { obstacleToInviting } from '../../services/invites/people.js';
import { staysWithNames } from '../../records/stays.js';
import { addError, addNotice, checkCells, isSound, nameKey } from './entries.js';

const USUAL_LANGUAGE = 'en';

function refuseRepeats(entries) {
  const accepted = [];
  for (const entry of entries) {
    const stranger = accepted.find(({ name }) => nameKey(name) !== nameKey(entry.name));
    const twin = accepted.find((earlier) => overlaps(earlier, entry));
    if (stranger) addError(entry, 'email', 'shared_address', { line: stranger.line, name: stranger.name });
    else if (twin) addError(entry, 'email', 'duplicate', { line: twin.line });
    else accepted.push(entry);
  }
}

/** Checks each entry's person and dates, by themselves and against the rest of the list. */
export function checkOccupants(entries, wholeList) {
  for (const entry of entries) {
    const { name, email, language, start, end } = entry.given;
    const dates = { start: start || (wholeList.start ?? ''), end: end || (wholeList.end ?? '') };
    checkCells(entry, occupantInput, { name, email, ...dates });
    entry.language = LANGUAGES.includes(language) ? language : USUAL_LANGUAGE;
    if (language && language !== entry.language) addNotice(entry, 'other_language', { value: language });
  }
  groupBy(entries.filter(isSound), ({ email }) => email).forEach(refuseRepeats);
}

/** Gives each entry the `knownStays` of its address that the caller may see, oldest first. */
export async function recognisePeople({ db, user }, entries) {
  const people = await db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'role', 'companyId', 'deactivatedAt'])
    .where('email', 'in', [...new Set(entries.map(({ email }) => email))])
    .execute();
  const userIds = people.map(({ id }) => id);
  const stays = await staysWithNames(db)
    .where('stays.userId', 'in', userIds)
    .where(visibleStays(user))
    .where((eb) => eb.or([eb('closedAt', 'is', null), eb('closeReason', '!=', 'cancelled')]))
    .orderBy('start')
    .execute();

  const personByEmail = new Map(people.map((person) => [person.email, person]));
  const staysByPerson = groupBy(stays, ({ userId }) => userId);
  for (const entry of entries) {
    const person = personByEmail.get(entry.email);
    const obstacle = person && obstacleToInviting(user, person);
    if (obstacle) addError(entry, 'email', obstacle);
    else if (person && nameKey(person.name) !== nameKey(entry.name)) {
      addNotice(entry, 'known_as', { name: person.name });
    }
    entry.knownStays = staysByPerson.get(person?.id) ?? [];
  }
}
