// Door codes, entrance codes and Wi-Fi passwords that people type are stored as typed, and masked on the way out.
import { codeCharacters } from '@tenant-housing/common/rules/doorCodes';
import { knownCodes } from './knownCodes.js';
import { typedTexts } from './typedTexts.js';

const MASK = '•••';
// A room with a key may have "-" or "0" for a code.
const SHORTEST_CODE = 3;

const literal = (character) => `\\u{${character.codePointAt(0).toString(16)}}`;

/** The code in any case, with or without its signs and with spaces or dashes in it, but not inside a longer number or word. */
function patternOf(code) {
  const characters = [...codeCharacters(code)];
  const signs = [...code.toLowerCase()].filter((character) => !characters.includes(character));
  const sortOf = (character) => (/\d/.test(character) ? '\\d' : '\\p{L}');
  const spelled = characters.map(literal).join(`[\\s\\-${signs.map(literal).join('')}]{0,3}`);
  return new RegExp(
    `[#*]?(?<!${sortOf(characters[0])})${spelled}(?!${sortOf(characters.at(-1))})[#*]?`,
    'giu',
  );
}

/** A quick test that misses none. */
export function codesThatMayBeIn(text, codes) {
  const bare = codeCharacters(text);
  return codes.filter(
    (code) => bare.includes(codeCharacters(code)) && codeCharacters(code).length >= SHORTEST_CODE,
  );
}

function withoutCodes(text, codes) {
  return codesThatMayBeIn(text, codes)
    .sort((one, other) => other.length - one.length)
    .reduce((rest, code) => rest.replace(patternOf(code), MASK), text);
}

/** Masks every typed text in `value`, in place. A text about no place counts as about the company of `readerId`. */
export async function maskCodes(call, value, readerId) {
  const texts = typedTexts(value, readerId && { table: 'users', id: readerId });
  if (texts.length === 0) return value;
  const codesOf = await knownCodes(call, texts);
  for (const text of texts) text.record[text.field] = withoutCodes(text.record[text.field], codesOf(text));
  return value;
}

/** A text that staff wrote about several `rooms` or `properties`, without the codes of any of them. */
export async function maskAt(call, text, table, ids) {
  const copies = ids.map((id) => ({ place: { table, id } }));
  return withoutCodes(text, copies.flatMap(await knownCodes(call, copies)));
}

/** `value` as the caller may read it. Every JSON reply passes here; a file must pass its records itself. */
export const maskForReader = async (call, value) =>
  call.user?.role === 'company' ? maskCodes(call, value, call.user.id) : value;

/**
 * The `params` of a notice or a mail, which hold no code whoever reads them. A quoted text is the caller's,
 * unless `byUserId` says whose, and is about the case or stay that `link` leads to.
 */
export async function maskParams(call, readerId, { params = {}, link = '', byUserId = call.user?.id }) {
  const [, folder, id] = link.split(/[/?]/);
  const quoted = { ...params, byUserId };
  await maskCodes(
    call,
    { quoted, stayId: folder === 'stays' && id, targetId: folder === 'cases' && id },
    readerId,
  );
  return Object.fromEntries(Object.keys(params).map((name) => [name, quoted[name]]));
}
