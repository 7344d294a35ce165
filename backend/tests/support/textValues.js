// Every text must get the values that it names. The server words refusals, mail and files itself, and the
// translator logs what they lack. Texts that it leaves to the app or to the mailer are worded here.
import assert from 'node:assert/strict';
import texts from '@tenant-housing/common/locales/en/index';
import { createTranslator } from '@tenant-housing/common/text/translator';

const t = createTranslator('en', texts);
const missing = [];

const logError = console.error;
console.error = (message, ...rest) =>
  /^No value for/.test(message) ? missing.push(message) : logError(message, ...rest);

function word(key, params) {
  if (t(key, { ...params }).startsWith('[missing ')) missing.push(`No text for ${key}`);
}

/** The errors and notices of a list's preview. */
export function wordRows(rows) {
  for (const { errors = [], notices = [] } of rows) {
    for (const { code, field, params } of errors) {
      word(code in texts.crew.errors ? `crew.errors.${code}` : `errors.${code}`, { field, ...params });
    }
    for (const { code, params } of notices) word(`crew.notices.${code}`, params);
  }
}

/** Mail and notices, as they are stored. */
export async function wordStoredNotices(db) {
  const notices = await db.selectFrom('notices').select(['text', 'params']).execute();
  const mails = await db.selectFrom('mails').select('parts').execute();
  for (const { text, params } of [
    ...notices.map((notice) => ({ ...notice, params: JSON.parse(notice.params) })),
    ...mails.flatMap(({ parts }) => JSON.parse(parts)),
  ]) {
    word(`${text}.title`, params);
    word(`${text}.body`, params);
  }
}

export const assertTextsHadValues = () => assert.deepEqual([...new Set(missing.splice(0))], []);
