import { sql } from 'kysely';
import { updateRow } from '../../database/rows.js';

export const loadProfile = ({ db }, userId) =>
  db
    .selectFrom('users')
    .leftJoin('companies', 'companies.id', 'users.companyId')
    .selectAll('users')
    .select(['users.id as authId', 'companies.name as companyName'])
    .where('users.id', '=', userId)
    .executeTakeFirst();

export async function changeProfile({ db, user }, { language = sql.ref('language'), pushToken, wantsMail }) {
  await updateRow(db, 'users', user.id, {
    language,
    pushToken,
    wantsMail: wantsMail === undefined ? undefined : Number(wantsMail),
  });
  return user.id;
}
