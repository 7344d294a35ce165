import { ofCaseType } from '../../database/subsets.js';

/** The move-outs, requests to extend or door-code jobs, to be narrowed by `stayId`. */
export const stayCases = (db, type) => db.selectFrom('cases').where(ofCaseType(type));

export const findOpenCaseOfStay = ({ db }, stayId, type) =>
  stayCases(db, type).selectAll().where('stayId', '=', stayId).where('isOpen', '=', 1).executeTakeFirst();
