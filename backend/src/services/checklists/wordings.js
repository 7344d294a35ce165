import { createHash } from 'node:crypto';
import { LANGUAGES } from '@tenant-housing/common/rules/limits';

function wordingRow({ area, label, translations = {} }) {
  const filled = LANGUAGES.map((code) => [
    code,
    { area: translations[code]?.area || undefined, label: translations[code]?.label || undefined },
  ]).filter(([, words]) => words.area || words.label);
  const row = { area, label, translations: JSON.stringify(Object.fromEntries(filled)) };
  return { id: createHash('sha256').update(JSON.stringify(row)).digest('base64url').slice(0, 22), ...row };
}

/** Returns the id of each `{ area, label, translations }`. The same words always get the same id. */
export async function storeWordings({ db }, wordings) {
  const rows = wordings.map(wordingRow);
  await db
    .insertInto('checklistWordings')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return rows.map(({ id }) => id);
}

export const withTranslations = (row) => ({ ...row, translations: JSON.parse(row.translations) });

/** A map from id to wording. */
export async function loadWordings({ db }, ids) {
  const rows = await db.selectFrom('checklistWordings').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, withTranslations(row)]));
}
