// Erases a person's name from the records of others.
import { sql } from 'kysely';
import { updateRow } from '../../database/rows.js';
import { ERASED_NAME } from '../../erasedName.js';

const MENTIONED_IN = { notices: 'params', mails: 'parts' };
const PERSONAL_PARAM = /(name|email|phone)$/i;

async function namesakeIds(db, people) {
  const names = people.flatMap(({ name, formerNames }) => [name, ...JSON.parse(formerNames)]);
  return new Set(
    (await db.selectFrom('users').select('id').where('name', 'in', names).execute()).map(({ id }) => id),
  );
}

/** Notices and mail to others hold a name as text. Those that a namesake caused keep it. `people` are erased already. */
export async function eraseMentions({ db }, people) {
  const replacements = new Map(
    people.flatMap(({ name, formerNames, email, formerEmails, phone }) => [
      ...[name, ...JSON.parse(formerNames)].map((known) => [known, ERASED_NAME]),
      ...[email, ...JSON.parse(formerEmails), phone].filter(Boolean).map((known) => [known, '']),
    ]),
  );
  const namesakes = await namesakeIds(db, people);
  const erased = (param, value) => (PERSONAL_PARAM.test(param) ? (replacements.get(value) ?? value) : value);
  const cleaned = (words, { byUserId }) =>
    namesakes.has(byUserId) ? words : JSON.parse(JSON.stringify(words), erased);

  for (const [table, column] of Object.entries(MENTIONED_IN)) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .where((eb) =>
        eb.or(['ame', 'mail', 'hone'].map((ending) => sql`${sql.ref(column)} like ${`%${ending}":%`}`)),
      )
      .execute();
    for (const row of rows) {
      const stored = JSON.parse(row[column]);
      const without = JSON.stringify(
        table === 'mails' ? stored.map((part) => cleaned(part, part)) : cleaned(stored, row),
      );
      if (without !== row[column]) await updateRow(db, table, row.id, { [column]: without });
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
