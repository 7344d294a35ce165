import { addDays } from '@tenant-housing/common/rules/dates';
import { groupBy } from '../../groupBy.js';

const earliest = (...dates) => dates.filter(Boolean).sort()[0];

/** Each run of one company's stays, from its first day to its last. */
function runsOf(stays, dateOf) {
  const runs = [];
  for (const { companyId, start, end, closedAt } of stays) {
    if (runs.at(-1)?.companyId !== companyId) runs.push({ companyId, start, end: start });
    const lastDay = earliest(end, dateOf(closedAt));
    if (lastDay > runs.at(-1).end) runs.at(-1).end = lastDay;
  }
  return runs;
}

/** The present company has had the room since its own stays began, or all along if nobody else stayed there. */
function historyOf(room, stays, { now, dateOf }) {
  const today = dateOf(now);
  const { contractCompanyId: companyId } = room;
  const archivedOn = dateOf(earliest(room.archivedAt, room.propertyArchivedAt));
  const lastDay = addDays(archivedOn ?? today, -1);
  const runs = stays.length > 0 ? runsOf(stays, dateOf) : [{ companyId }];
  if (runs.at(-1).companyId === companyId) {
    runs.at(-1).end = lastDay;
    if (runs.length === 1) runs[0].start = earliest(runs[0].start, dateOf(room.createdAt));
  }
  const estimates = runs.map((run, index) => {
    const next = runs[index + 1];
    return { ...run, end: earliest(run.end, lastDay, next && addDays(next.start, -1)), isEstimate: 1 };
  });
  const present = archivedOn ? [] : [{ companyId, start: today, end: null, isEstimate: 0 }];
  return [...estimates, ...present].map((period, position) => ({ roomId: room.id, position, ...period }));
}

async function estimateFromStays({ db, ...time }) {
  const rooms = await db
    .selectFrom('rooms')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select(['rooms.id', 'contractCompanyId', 'rooms.createdAt', 'rooms.archivedAt'])
    .select('properties.archivedAt as propertyArchivedAt')
    .execute();
  const stays = await db
    .selectFrom('stays')
    .select(['roomId', 'companyId', 'start', 'end', 'closedAt'])
    .where('userId', 'is not', null)
    .where('closeReason', 'is distinct from', 'cancelled')
    .orderBy('start')
    .execute();
  const byRoom = groupBy(stays, ({ roomId }) => roomId);
  const periods = rooms.flatMap((room) => historyOf(room, byRoom.get(room.id) ?? [], time));
  while (periods.length > 0) await db.insertInto('roomContracts').values(periods.splice(0, 500)).execute();
}

export async function contractHistory(tools) {
  const { table, index, run } = tools;
  // Who had a room, and when. A room has no period while it is archived.
  await table(
    'roomContracts',
    {
      roomId: 'text not null references rooms',
      position: 'integer not null',
      // Null while the room is in use with no contract.
      companyId: 'text references companies',
      start: 'text not null',
      // Null for the present period. One that was replaced on its first day ends before it starts.
      end: 'text',
      isEstimate: 'integer not null default 0',
    },
    { key: ['roomId', 'position'] },
  );
  await estimateFromStays(tools);

  // The index now covers the query that counts nights.
  await run('drop index stays_room_history');
  await index(
    'stays',
    ['roomId', 'start', 'id', 'end', 'userId', 'closedAt', 'closeReason', 'companyId', 'project'],
    { name: 'stays_room_history', where: `coalesce("closeReason", '') <> 'cancelled'` },
  );
}
