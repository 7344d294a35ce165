// An erased person has one stored name, which each reader gets in their own language.
import { translatorFor } from './texts.js';

export const ERASED_NAME = 'Erased person';

function rename(record, name) {
  for (const field in record) {
    const value = record[field];
    if (typeof value === 'object') rename(value, name);
    else if (value === ERASED_NAME && (field === 'name' || field.endsWith('Name'))) record[field] = name;
  }
}

/** Translates the name in place, in each field of `record` that is called `name` or `…Name`, at any depth. */
export async function wordErasedNames(record, language) {
  rename(record, (await translatorFor(language))('admin.person.erasedName'));
  return record;
}
