import { transact } from '../../database/write.js';
import { noteMaskedTextsAfter, SEARCHED_TABLES } from '../../policies/masking/maskedSearch.js';

const isMark = (eb) => eb('key', '=', 'textsAwaitMasking');

/** Once after an upgrade: takes the codes in older texts out of contacts' search. */
export default async function maskOlderTexts(runtime) {
  if (!(await runtime.database.db.selectFrom('installation').select('key').where(isMark).executeTakeFirst()))
    return;
  for (const table of SEARCHED_TABLES) {
    let after = '';
    while (after !== undefined)
      after = await transact(runtime, null, (call) => noteMaskedTextsAfter(call, table, after));
  }
  await transact(runtime, null, ({ db }) => db.deleteFrom('installation').where(isMark).execute());
}
