// An erased person has one stored name, which each reader gets in their own language.
import { translatorFor } from './texts.js';

export const ERASED_NAME = 'Erased person';

// Inside a user's text the quotes are escaped, so only a name field can match.
const IN_NAME_FIELD = new RegExp(`(?<=[nN]ame":)"${ERASED_NAME}"`, 'g');

export const erasedNameIn = async (language) => (await translatorFor(language))('admin.person.erasedName');

const wordJson = async (json, language) =>
  json.replace(IN_NAME_FIELD, JSON.stringify(await erasedNameIn(language)));

export const wordErasedNames = async (record, language) =>
  JSON.parse(await wordJson(JSON.stringify(record), language));

/** An `onSend` hook. */
export function wordErasedNamesInReply({ user }, reply, body, done) {
  if (!user || typeof body !== 'string' || !body.includes(ERASED_NAME)) done(null, body);
  else wordJson(body, user.language).then((worded) => done(null, worded), done);
}
