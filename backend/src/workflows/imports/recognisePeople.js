// Who each row is. An address settles it. A name alone is matched within the company, by the stays that it has.
import { overlaps } from '@tenant-housing/common/rules/stays';
import { inTurns } from '../../database/inTurns.js';
import { groupBy } from '../../groupBy.js';
import { hasSameDates, namesRoomOf, phoneKey } from './entries.js';
import { loadCandidates, loadStays } from './knownPeople.js';
import { onceCovered } from './laterDecisions.js';
import { createNameFinder, personKey } from './namesakes.js';

const newPerson = ({ name }) => ({ name, stays: [], entries: [] });

function assign(entry, person) {
  entry.person = person;
  person.entries.push(entry);
  if (!person.id) person.phone ||= entry.phone;
}

const hasSamePhone = (person, { phone }) => Boolean(phone) && phoneKey(phone) === phoneKey(person.phone);

// Two rows of one person share the day of a room change.
const clashesOf = (person, { start, end }) =>
  person.entries.filter(
    (other) => (other.start < end && start < other.end) || hasSameDates(other, { start, end }),
  );

const hasStay = (test) => (person, entry) =>
  clashesOf(person, entry).length === 0 &&
  person.stays.some((stay) => stay.companyId === entry.companyId && test(stay, entry, person));

const isAbout = (stay, entry) => overlaps(stay, entry) || onceCovered(stay, entry);

/** The surest sign first, so that no row takes a namesake whom another row describes better. */
const SIGNS = [
  (person, entry) => person.stays.some((stay) => hasSameDates(stay, entry) && namesRoomOf(entry, stay)),
  hasStay((stay, entry, person) => hasSamePhone(person, entry) && isAbout(stay, entry)),
  hasStay(hasSameDates),
  hasStay(isAbout),
];

async function matchByStays(entries, isEligible) {
  for (const fits of SIGNS) {
    const waiting = entries.filter(
      ({ person, start, namesakes }) => !person && start && namesakes.length > 0,
    );
    await inTurns(waiting, (entry) => {
      const person = entry.namesakes.find((namesake) => isEligible(namesake, entry) && fits(namesake, entry));
      if (person) assign(entry, person);
    });
  }
}

/** A new address belongs to the person who was booked by name alone for those days, or else to a new person. */
async function matchNewAddresses(entries) {
  const byAddress = groupBy(entries, ({ email }) => email);
  const ownerOf = ({ email }) => byAddress.get(email).find(({ person }) => person)?.person;
  await matchByStays(
    entries,
    (person, entry) => !person.email && person.entries.length === 0 && !ownerOf(entry),
  );
  for (const entry of entries.filter(({ person }) => !person))
    assign(entry, ownerOf(entry) ?? newPerson(entry));
}

/** Other days for a known name. Someone with an address is never taken, since a namesake would get the door code. */
function matchFurtherStays(entries) {
  const added = [];
  return inTurns(entries, (entry) => {
    const stored = entry.namesakes.filter(
      ({ email, companyId, deactivatedAt }) =>
        !email && (!entry.start || (companyId === entry.companyId && !deactivatedAt)),
    );
    const possible = [...added, ...stored]
      .filter((person) => !person.phone || !entry.phone || hasSamePhone(person, entry))
      .filter((person) => clashesOf(person, entry).every(({ placeKey }) => placeKey === entry.placeKey));
    const known =
      possible.find((person) => hasSamePhone(person, entry)) ??
      possible.find(({ id }) => !id || possible.length === 1 || !(entry.start || entry.phone));
    assign(entry, known ?? newPerson(entry));
    if (!known) added.push(entry.person);
  });
}

/** Gives each entry its `person`, whom rows about one person share. Someone new has no `id`. */
export async function recognisePeople(call, entries) {
  const candidates = await loadCandidates(call, entries);
  const byAddress = new Map(candidates.map((person) => [person.email, person]));
  const residents = candidates.filter(({ isVisible, role }) => isVisible && role === 'resident');
  const findByName = createNameFinder(
    residents.sort((one, other) => Boolean(one.email) - Boolean(other.email)),
  );
  for (const [name, alike] of groupBy(entries, (entry) => entry.name)) {
    const namesakes = findByName(name);
    for (const entry of alike) {
      entry.namesakes = namesakes;
      const person =
        entry.email &&
        (byAddress.get(entry.email) ??
          namesakes.find(({ formerEmails }) => formerEmails.includes(entry.email)));
      if (person) assign(entry, person);
    }
  }
  const named = new Set([...new Set(entries.map(({ namesakes }) => namesakes))].flat());
  await loadStays(
    call,
    candidates.filter((person) => person.entries.length > 0 || named.has(person)),
  );

  const unknown = (hasAddress) =>
    entries.filter(({ person, email }) => !person && Boolean(email) === hasAddress);
  await matchByStays(unknown(false), () => true);
  await matchNewAddresses(unknown(true));
  for (const alike of groupBy(
    unknown(false),
    ({ name, companyId }) => `${personKey(name)} ${companyId}`,
  ).values()) {
    await matchFurtherStays(alike);
  }
}
