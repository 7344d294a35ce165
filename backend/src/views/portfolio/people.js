import { pageOf } from '../../database/paging.js';
import { holdsWords } from '../../database/search.js';
import { groupBy } from '../../groupBy.js';
import { visiblePeople } from '../../policies/people.js';
import { visibleStays } from '../../policies/stays.js';
import { withInvites } from '../../services/invites/states.js';
import { staysWithNames, withStatus } from '../../records/stays.js';
import { ofCompany } from './filters.js';

const openStaysOf = ({ db, user }, people) =>
  staysWithNames(db)
    .where('stays.userId', 'in', people)
    .where('closedAt', 'is', null)
    .where(visibleStays(user))
    .orderBy('start')
    .execute();

/** People by name, each with their open stays and the state of their invite. */
export async function listPeople(call, { companyId, notAccepted, q, ...page }) {
  const query = call.db
    .selectFrom('users')
    .leftJoin('companies', 'companies.id', 'users.companyId')
    .select(['users.id', 'users.name', 'email', 'role', 'language', 'searchText'])
    .select(['activatedAt', 'deactivatedAt', 'companies.name as companyName'])
    .where(visiblePeople(call.user))
    .where('erasedAt', 'is', null)
    .$if(Boolean(companyId), (all) => all.where(ofCompany('users.companyId', companyId)))
    .$if(Boolean(notAccepted), (all) =>
      all.where('activatedAt', 'is', null).where('deactivatedAt', 'is', null),
    )
    .where(holdsWords(q, ['searchText', 'email']));
  const { items, next } = await pageOf(query, page, { searchText: 'users.searchText', id: 'users.id' });

  const stays = await openStaysOf(
    call,
    items.map(({ id }) => id),
  );
  const byPerson = groupBy(
    stays.map((stay) => withStatus(stay, call.today)),
    ({ userId }) => userId,
  );
  const people = await withInvites(call, items);
  return { items: people.map((person) => ({ ...person, stays: byPerson.get(person.id) ?? [] })), next };
}
