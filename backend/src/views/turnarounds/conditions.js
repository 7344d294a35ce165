// What Today, arrival readiness and the list of rooms to turn around all ask of a room between two stays.
import { sql } from 'kysely';
import { WAS_NOT_CANCELLED } from '../../database/subsets.js';
import { IS_OPEN_LOCK_JOB } from '../../services/locks/lockJobs.js';

/** The first day of the room's next resident. One who has moved in counts too: the last one may know their code. */
export const nextArrivalAfter = (table, stayColumn, today) => sql`(
  select min(coming.start) from stays as coming
  where coming."roomId" = ${sql.id(table, 'roomId')} and coming.id <> ${sql.id(table, stayColumn)}
    and coming."closedAt" is null and coming."userId" is not null and coming."end" >= ${today}
)`;

/** `column` of the latest stay, as `lived`, that a resident has or will have spent in the room and that passes `filter`. */
export const ofLastResident = (roomColumn, column, filter) => sql`(
  select ${column} from stays as lived
  where lived."roomId" = ${sql.ref(roomColumn)} and lived."userId" is not null and ${filter}
    and ${WAS_NOT_CANCELLED} and coalesce(lived."closedAt", '9999') >= lived.start
  order by lived.start desc, lived.id desc limit 1
)`;

export const wasCleanedAfter = (stay) => sql`exists (
  select 1 from turnarounds as cleaning
  where cleaning."stayId" = ${sql.id(stay, 'id')} and cleaning."cleanedForEnd" >= ${sql.id(stay, 'end')}
)`;

const noted = (key) => sql`coalesce((select value from installation where key = ${sql.lit(key)}), '')`;

/** A room that was vacated before cleaning was recorded waits for none. */
export const needsCleaningAfter = (stay) => sql`(
  coalesce(${sql.id(stay, 'closedAt')}, '9999') >= ${noted('cleaningCountsFrom')}
  and ${sql.id(stay, 'end')} >= ${noted('cleaningCountsFromDay')}
  and not ${wasCleanedAfter(stay)}
)`;

export const hasLockJob = sql`exists (
  select 1 from cases where cases."roomId" = stays."roomId" and ${IS_OPEN_LOCK_JOB}
)`;
