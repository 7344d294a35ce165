// The three tables. Each adds up counted rooms with `add(room, figures)`, and then gives pages of rows from `list(call, page)`.
import { fold } from '@tenant-housing/common/text/fold';
import { asPage, pageOf, pageOfRows } from '../../database/paging.js';
import { addNights, noNights } from './counter.js';

function sums() {
  const byId = new Map();
  function sumOf(id) {
    if (!byId.has(id)) byId.set(id, { id, userIds: [], figures: noNights() });
    return byId.get(id);
  }
  function addStays({ stays }, idOf) {
    for (const stay of stays) {
      if (stay.booked === 0) continue;
      const { figures, userIds } = sumOf(idOf(stay));
      addNights(figures, stay);
      userIds.push(stay.userId);
    }
  }
  return { byId, sumOf, addStays };
}

const rowOf = ({ id, userIds, figures }, name, sortKey) => ({
  id,
  name,
  sortKey,
  people: new Set(userIds).size,
  ...figures,
});

const NAMES_AT_ONCE = 500;

/** A page of the sums, by name. Among thousands, it reads names in order only until the page is full. */
async function pageByName({ db }, page, byId, table, sortColumn) {
  const names = db
    .selectFrom(table)
    .select(['id', 'name', `${sortColumn} as sortKey`])
    .$if(byId.size <= NAMES_AT_ONCE, (all) => all.where('id', 'in', [...byId.keys()]));
  const order = { sortKey: sortColumn, id: 'id' };
  const rows = [];
  let { after } = page;
  do {
    const { items, next } = await pageOf(names, { limit: NAMES_AT_ONCE, after }, order);
    for (const { id, name, sortKey } of items)
      if (byId.has(id)) rows.push(rowOf(byId.get(id), name, sortKey));
    after = next;
  } while (after && rows.length <= page.limit);
  return asPage(rows, page.limit, order);
}

function byPerson() {
  const { byId, addStays } = sums();
  return {
    add: (room) => addStays(room, ({ userId }) => userId),
    list: (call, page) => pageByName(call, page, byId, 'users', 'searchText'),
  };
}

function byProperty() {
  const { byId, sumOf, addStays } = sums();
  return {
    add(room, { blocked, empty }) {
      addStays(room, () => room.propertyId);
      if (blocked + empty > 0) addNights(sumOf(room.propertyId).figures, { ...noNights(), blocked, empty });
    },
    list: (call, page) => pageByName(call, page, byId, 'properties', 'sortKey'),
  };
}

/** A project's id is its folded name. Stays with none come last, in a row with no name. */
function byProject() {
  const { byId, addStays } = sums();
  const ids = new Map([[null, '']]);
  const names = new Map();
  function idOf({ project }) {
    if (!ids.has(project)) {
      const id = fold(project);
      ids.set(project, id);
      if (!(names.get(id) < project)) names.set(id, project);
    }
    return ids.get(project);
  }
  return {
    add: (room) => addStays(room, idOf),
    list(_, page) {
      const rows = [...byId.values()].map((sum) => rowOf(sum, names.get(sum.id) ?? null, sum.id ? '0' : '1'));
      return pageOfRows(rows, page, ['sortKey', 'id']);
    },
  };
}

/** Each person once, whichever rows they are in. */
export function headcount() {
  const userIds = new Set();
  return {
    userIds,
    add: ({ stays }) => stays.forEach(({ userId, booked }) => booked > 0 && userIds.add(userId)),
  };
}

export const GROUPINGS = { project: byProject, person: byPerson, property: byProperty };
