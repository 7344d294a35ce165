// The three tables. Each adds up counted rooms with `add(room, figures)`, and then gives its `rows(call)`.
import { fold } from '@tenant-housing/common/text/fold';
import { inBatches } from '../../database/inTurns.js';
import { addNights, noNights } from './counter.js';

function sums() {
  const byId = new Map();
  function sumOf(id) {
    if (!byId.has(id)) byId.set(id, { id, userIds: new Set(), figures: noNights() });
    return byId.get(id);
  }
  function addStays({ stays }, idOf) {
    for (const stay of stays) {
      if (stay.booked === 0) continue;
      const { figures, userIds } = sumOf(idOf(stay));
      addNights(figures, stay);
      userIds.add(stay.userId);
    }
  }
  return { byId, sumOf, addStays };
}

const rowOf = ({ id, userIds, figures }, name, sortKey) => ({
  id,
  name,
  sortKey,
  people: userIds.size,
  ...figures,
});

async function namedRows({ db }, byId, table, sortColumn) {
  const rows = [];
  for await (const ids of inBatches([...byId.keys()])) {
    const named = db.selectFrom(table).select(['id', 'name', sortColumn]).where('id', 'in', ids);
    for (const one of await named.execute()) rows.push(rowOf(byId.get(one.id), one.name, one[sortColumn]));
  }
  return rows;
}

function byPerson() {
  const { byId, addStays } = sums();
  return {
    add: (room) => addStays(room, ({ userId }) => userId),
    rows: (call) => namedRows(call, byId, 'users', 'searchText'),
  };
}

function byProperty() {
  const { byId, sumOf, addStays } = sums();
  return {
    add(room, { blocked, empty }) {
      addStays(room, () => room.propertyId);
      if (blocked + empty > 0) addNights(sumOf(room.propertyId).figures, { ...noNights(), blocked, empty });
    },
    rows: (call) => namedRows(call, byId, 'properties', 'sortKey'),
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
    rows: () => [...byId.values()].map((sum) => rowOf(sum, names.get(sum.id) ?? null, sum.id ? '0' : '1')),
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

/** The fields that rows are sorted and paged by. */
export const ROW_ORDER = ['sortKey', 'id'];
