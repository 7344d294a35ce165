// What a row says of a known person besides the dates. An empty cell takes nothing away.
import { fold } from '@tenant-housing/common/text/fold';
import { inTurns } from '../../database/inTurns.js';
import { groupBy } from '../../groupBy.js';
import { setProject } from '../../services/stays/projects.js';
import { changePerson } from '../people/changePerson.js';
import { addNotice, phoneKey } from './entries.js';
import { overrules } from './laterDecisions.js';
import { hasLostLetters, personKey } from './namesakes.js';

const update = (entry, field, from) => entry.updates.push({ field, from, to: entry[field] });

const lacksAccents = (name) => fold(name) === name.toLowerCase();

function compareName(entry) {
  const { name, person, given } = entry;
  if (name === person.name) return;
  const isSame = personKey(name) === personKey(person.name);
  const isPoorer = hasLostLetters(name) || (isSame && lacksAccents(name) && !lacksAccents(person.name));
  if (!isPoorer) entry.storedName = person.name;
  if (!isPoorer && given.correctsName) update(entry, 'name', person.name);
  else if (!isSame && entry.email) addNotice(entry, 'known_as', { name: person.name });
}

function compareProject(entry) {
  const { project, stays = [] } = entry;
  const stay = stays.find(({ projectKey }) => projectKey !== fold(project));
  if (!project || !stay) return;
  const decision = stay.history.findLast(({ kind }) => kind === 'project');
  if (!decision || decision.fromList || overrules(entry, { project }, decision))
    update(entry, 'project', stay.project);
}

// The stored number may be the person's own correction.
function comparePhone(entry) {
  const { phone, person } = entry;
  if (!phone || phoneKey(phone) === phoneKey(person.phone)) return;
  if (!person.phone || overrules(entry, { phone })) update(entry, 'phone', person.phone);
  else addNotice(entry, 'phone_kept', { phone: person.phone });
}

/** Lists the entry's `updates`, which make an unchanged row a changed one. */
export function compareDetails(entry) {
  const { person, email } = entry;
  if (!person.id || entry.obstacle) return;
  compareName(entry);
  if (email && person.email && email !== person.email)
    addNotice(entry, 'address_kept', { email: person.email });
  if (!entry.isHeld) {
    if (email && !person.email) update(entry, 'email', null);
    comparePhone(entry);
    compareProject(entry);
  }
  if (entry.action === 'unchanged' && entry.updates.length > 0) entry.action = 'changed';
}

export async function writeDetails(call, entries) {
  const updated = entries.filter(({ updates }) => updates.length > 0);
  await inTurns(updated, async ({ person, updates }) => {
    const own = updates.filter(({ field }) => field !== 'project').map(({ field, to }) => [field, to]);
    if (own.length > 0) await changePerson(call, { id: person.id, ...Object.fromEntries(own) });
  });
  const reassigned = updated.filter(({ updates }) => updates.some(({ field }) => field === 'project'));
  await inTurns([...groupBy(reassigned, ({ project }) => project)], ([project, own]) =>
    setProject(call, { project, stayIds: own.flatMap(({ stays }) => stays.map(({ id }) => id)) }),
  );
}
