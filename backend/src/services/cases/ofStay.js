import { sql } from 'kysely';

// Spelled as in the partial index, which SQLite otherwise passes over.
const BELONGS_TO_STAY = sql`cases.type in ('move_out', 'extension', 'door_code')`;

/** The move-outs, requests to extend or door-code jobs, to be narrowed by `stayId`. */
export const stayCases = (db, type) =>
  db.selectFrom('cases').where(BELONGS_TO_STAY).where('cases.type', '=', type);

export const findOpenCaseOfStay = ({ db }, stayId, type) =>
  stayCases(db, type).selectAll().where('stayId', '=', stayId).where('isOpen', '=', 1).executeTakeFirst();
