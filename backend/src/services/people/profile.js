import { sql } from 'kysely';
import { updateRow } from '../../database/rows.js';
import { announcePerson } from './announcing.js';

export const loadProfile = ({ db }, userId) =>
  db
    .selectFrom('users')
    .leftJoin('companies', 'companies.id', 'users.companyId')
    .selectAll('users')
    .select(['users.id as authId', 'companies.name as companyName'])
    .where('users.id', '=', userId)
    .executeTakeFirst();

export async function changeProfile(call, { language, pushToken, wantsMail }) {
  const { db, user } = call;
  if (language && language !== user.language) announcePerson(call, user, 'language');
  await updateRow(db, 'users', user.id, {
    language: language ?? sql.ref('language'),
    pushToken,
    wantsMail: wantsMail === undefined ? undefined : Number(wantsMail),
  });
  return user.id;
}
