// The stored people whom a list could mean, with their stays and what has been done to those.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fold } from '@tenant-housing/common/text/fold';
import { groupBy } from '../../groupBy.js';
import { visiblePeople } from '../../policies/people.js';
import { visibleStays } from '../../policies/stays.js';
import { staysWithNames } from '../../records/stays.js';

const TELLING_CHANGES = ['dates', 'left', 'changeover', 'moved', 'swapped', 'closed', 'project'];

function selectPeople({ db, user }, entries) {
  const addresses = entries.map(({ email }) => email).filter(Boolean);
  const names = entries.filter(({ email }) => !email).map(({ name }) => fold(name));
  return db
    .selectFrom('users')
    .select([
      'id',
      'name',
      'formerNames',
      'email',
      'formerEmails',
      'phone',
      'role',
      'companyId',
      'deactivatedAt',
    ])
    .select((eb) => eb.parens(visiblePeople(user)(eb)).as('isVisible'))
    .where('erasedAt', 'is', null)
    .where((eb) => {
      const mayGoByName = eb.or([
        eb('searchText', 'in', [...new Set(names)]),
        eb('email', 'is', null),
        eb('formerNames', '!=', '[]'),
        eb('formerEmails', '!=', '[]'),
      ]);
      return eb('email', 'in', [...new Set(addresses)]).or(eb.and([visiblePeople(user)(eb), mayGoByName]));
    })
    .orderBy('id');
}

/** Those with a listed address, visible to the caller or not, and the visible ones whom a name might find. */
export async function loadCandidates(call, entries) {
  return (await selectPeople(call, entries).execute()).map((person) => ({
    ...person,
    names: [person.name, ...JSON.parse(person.formerNames)],
    formerEmails: JSON.parse(person.formerEmails),
    entries: [],
  }));
}

async function loadChanges({ db }, userIds) {
  const changes = await db
    .selectFrom('stays')
    .innerJoin('stayChanges', 'stayChanges.stayId', 'stays.id')
    .leftJoin('users', 'users.id', 'stayChanges.byUserId')
    .select(['stayId', 'kind', 'details', 'at', 'users.name as byName'])
    .where('stays.userId', 'in', userIds)
    .where('kind', 'in', TELLING_CHANGES)
    .orderBy('at')
    .orderBy('stayChanges.id')
    .execute();
  return changes.map(({ details, ...change }) => ({ ...change, ...JSON.parse(details) }));
}

async function loadReplacedIds({ db }, stays) {
  const cancelled = stays.filter(({ closeReason }) => closeReason === 'cancelled').map(({ id }) => id);
  const replaced = await db
    .selectFrom('stays')
    .innerJoin('stays as next', (join) =>
      join.onRef('next.roomId', '=', 'stays.roomId').onRef('next.previousStayId', '=', 'stays.id'),
    )
    .select('stays.id')
    .where('stays.id', 'in', cancelled)
    .whereRef('next.userId', '!=', 'stays.userId')
    .execute();
  return new Set(replaced.map(({ id }) => id));
}

/**
 * Gives each person the `stays` that the caller may see, cancelled ones too, oldest first. Linked stays share
 * one `history` of changes, oldest first.
 */
export async function loadStays(call, people) {
  const userIds = people.map(({ id }) => id);
  const stays = await staysWithNames(call.db)
    .where('stays.userId', 'in', userIds)
    .where(visibleStays(call.user))
    .orderBy('start')
    .orderBy('end')
    .orderBy('stays.id')
    .execute();
  const byId = new Map(stays.map((stay) => [stay.id, stay]));
  function historyOf(stay) {
    const previous = byId.get(stay.previousStayId);
    return (stay.history ??= previous?.userId === stay.userId ? historyOf(previous) : []);
  }
  stays.forEach(historyOf);

  await nextTurn();
  const replaced = await loadReplacedIds(call, stays);
  for (const change of await loadChanges(call, userIds)) {
    const stay = byId.get(change.stayId);
    const event =
      change.reason === 'cancelled' && replaced.has(change.stayId)
        ? 'replaced'
        : (change.reason ?? change.kind);
    stay?.history.push({ ...change, stay, event });
  }
  const byPerson = groupBy(stays, ({ userId }) => userId);
  for (const person of people) person.stays = byPerson.get(person.id) ?? [];
}
