import { pageOf } from '../../database/paging.js';
import { contains } from '../../database/rows.js';
import { holdsWords } from '../../database/search.js';
import { found } from '../../errors.js';
import { visiblePeople } from '../../policies/people.js';
import { visibleStays } from '../../policies/stays.js';
import { inviteStatus } from '../invites/invites.js';
import { withInvites } from '../invites/states.js';

const peopleOf = ({ db, user }) =>
  db
    .selectFrom('users')
    .leftJoin('companies', 'companies.id', 'users.companyId')
    .selectAll('users')
    .select('companies.name as companyName')
    .select((eb) =>
      eb
        .selectFrom('invites')
        .select(({ fn }) => fn.max('expiresAt').as('latest'))
        .whereRef('invites.userId', '=', 'users.id')
        .as('expiresAt'),
    )
    .where(visiblePeople(user));

const withInviteStatus = (person, now) => ({ ...person, inviteStatus: inviteStatus(person, now) });

export const loadPerson = async (call, id) =>
  withInviteStatus(found(await peopleOf(call).where('users.id', '=', id).executeTakeFirst()), call.now);

/** A person with how their invite stands, as their account shows them. */
export const describePerson = async (call, id) => (await withInvites(call, [await loadPerson(call, id)]))[0];

export async function listResidentsOf(call, { stayIds }) {
  const residents = call.db
    .selectFrom('stays')
    .select('userId')
    .where('id', 'in', stayIds)
    .where(visibleStays(call.user));
  const people = peopleOf(call).where('users.id', 'in', residents).where('erasedAt', 'is', null);
  return { items: await people.orderBy('users.searchText').execute(), next: null };
}

export async function listPeople(call, { role, companyId, q, deactivated, ...page }) {
  let people = peopleOf(call)
    .where('erasedAt', 'is', null)
    .where('deactivatedAt', deactivated ? 'is not' : 'is', null);
  if (role) people = people.where('role', '=', role);
  if (companyId) people = people.where('companyId', '=', companyId);
  if (q)
    people = people.where((eb) =>
      eb.or([holdsWords(q, ['searchText', 'email'])(eb), contains('email', q.toLowerCase())]),
    );
  const { items, next } = await pageOf(people, page, { searchText: 'users.searchText', id: 'users.id' });
  return {
    items: await withInvites(
      call,
      items.map((person) => withInviteStatus(person, call.now)),
    ),
    next,
  };
}
