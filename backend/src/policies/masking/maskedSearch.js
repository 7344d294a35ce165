// A contact must not find a text by a code that is masked in it. So each case or event that holds a code has a row
// in `maskedTexts`, with what is left to search.
import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { contains } from '../../database/rows.js';
import { EVENT_HAS_WORDS } from '../../database/subsets.js';
import { maskCodes } from './maskCodes.js';

const AT_ONCE = 500;

// An erased person's rows have no search text, and must not get it back.
const SEARCHED = {
  cases: (db) =>
    db
      .selectFrom('cases')
      .select(['id', 'id as targetId', 'text', 'location', 'reporterId'])
      .where('searchText', '<>', ''),
  statusEvents: (db) =>
    db
      .selectFrom('statusEvents')
      .innerJoin('cases', 'cases.id', 'statusEvents.targetId')
      .select(['statusEvents.id', 'targetId', 'comment', 'byUserId'])
      .where(EVENT_HAS_WORDS),
};

export const SEARCHED_TABLES = Object.keys(SEARCHED);

const wordsOf = ({ text, location, comment }) => [text, location, comment].filter(Boolean).join(' ');

/** Call it with new rows of `cases` or `statusEvents`, once they are stored. */
export async function noteMaskedTexts(call, rows) {
  const copies = await maskCodes(
    call,
    rows.map((row) => ({ targetId: row.id, ...row })),
  );
  for (const copy of copies.filter((one, index) => wordsOf(one) !== wordsOf(rows[index]))) {
    const searchText = fold(wordsOf(copy));
    await call.db
      .insertInto('maskedTexts')
      .values({ id: copy.id, searchText })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ searchText }))
      .execute();
  }
}

/** Again for the texts that `mayQuote` a place's new code. A case with no room can be about any of them. */
export async function noteMaskedTextsAt(call, { roomId, propertyId }, mayQuote) {
  const isAbout = (eb) =>
    eb.or([
      roomId ? eb('cases.roomId', '=', roomId) : eb('cases.propertyId', '=', propertyId),
      eb('cases.roomId', 'is', null).and(
        eb('cases.propertyId', '=', propertyId).or('cases.propertyId', 'is', null),
      ),
    ]);
  for (const rowsOf of Object.values(SEARCHED)) {
    const rows = (await rowsOf(call.db).where(isAbout).execute()).filter((row) => mayQuote(wordsOf(row)));
    while (rows.length > 0) await noteMaskedTexts(call, rows.splice(0, AT_ONCE));
  }
}

/** One batch of the table's rows. Gives the last id, or nothing at the end. */
export async function noteMaskedTextsAfter(call, table, id) {
  const rows = await SEARCHED[table](call.db)
    .where(`${table}.id`, '>', id)
    .orderBy(`${table}.id`)
    .limit(AT_ONCE)
    .execute();
  await noteMaskedTexts(call, rows);
  return rows.at(-1)?.id;
}

/** To add to a contact's match of `word` in the text of the case or event whose id is in `column`. */
export const isUnmaskedIn = (column, word) => sql`not exists (
  select 1 from "maskedTexts" where "maskedTexts".id = ${sql.ref(column)} and not ${contains('maskedTexts.searchText', word)}
)`;
