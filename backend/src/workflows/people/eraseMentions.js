// Erases a person's name from the records of others.
import { sql } from 'kysely';
import { updateRow } from '../../database/rows.js';
import { ERASED_NAME } from '../../erasedName.js';

const MENTIONED_IN = { notices: 'params', mails: 'parts' };
const PERSONAL_PARAM = /(name|email|phone)$/i;

/** Notices and mail to others hold a name as text, so a namesake loses theirs there too. */
export async function eraseMentions({ db }, people) {
  const replacements = new Map(
    people.flatMap(({ name, formerNames, email, formerEmails, phone }) => [
      ...[name, ...JSON.parse(formerNames)].map((known) => [known, ERASED_NAME]),
      ...[email, ...JSON.parse(formerEmails), phone].filter(Boolean).map((known) => [known, '']),
    ]),
  );
  const erased = (param, value) => (PERSONAL_PARAM.test(param) ? (replacements.get(value) ?? value) : value);

  for (const [table, column] of Object.entries(MENTIONED_IN)) {
    const rows = await db
      .selectFrom(table)
      .select(['id', `${column} as stored`])
      .where((eb) =>
        eb.or(['ame', 'mail', 'hone'].map((ending) => sql`${sql.ref(column)} like ${`%${ending}":%`}`)),
      )
      .execute();
    for (const { id, stored } of rows) {
      const without = JSON.stringify(JSON.parse(stored, erased));
      if (without !== stored) await updateRow(db, table, id, { [column]: without });
    }
  }
}

/** The notes of their stays, and the reasons for which those were closed. */
export async function eraseStayNotes({ db }, userId) {
  await db.updateTable('stays').set({ note: null }).where('userId', '=', userId).execute();
  const changes = await db
    .selectFrom('stayChanges')
    .select(['id', 'details'])
    .where('stayId', 'in', db.selectFrom('stays').select('id').where('userId', '=', userId))
    .execute();
  for (const { id, details } of changes) {
    const { note, ...rest } = JSON.parse(details);
    if (note) await updateRow(db, 'stayChanges', id, { details: JSON.stringify(rest) });
  }
}
