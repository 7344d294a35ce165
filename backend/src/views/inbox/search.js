import { INBOX_TYPES, REPORT_TYPES, SERVICE_TYPES } from '@tenant-housing/common/rules/cases';
import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { prepared } from '../../database/prepared.js';
import { contains, isSqlite } from '../../database/rows.js';
import { anyOf, ifShort, rowidsWhere } from '../../database/shortlists.js';
import { fillsTrigram, idsWith, rowidsWith } from '../../database/wordIndex.js';
import { translatorFor } from '../../texts.js';
import { IS_DECISION } from './filters.js';

const MOST_WORDS = 6;
const NAMED_BY = { reporterId: 'users', roomId: 'rooms', propertyId: 'properties' };

/** Each word with the types and services that the reader's language calls by it. */
async function wordsOf(user, search) {
  const t = await translatorFor(user.language);
  // The longest word is the likeliest to rule a case out, so it is tried first.
  return fold(search)
    .split(' ')
    .sort((one, other) => other.length - one.length)
    .slice(0, MOST_WORDS)
    .map((word) => ({
      word,
      types: INBOX_TYPES.filter((type) => fold(t(`updates.types.${type}`)).includes(word)),
      services: SERVICE_TYPES.filter((type) => fold(t(`reports.services.${type}`)).includes(word)),
    }));
}

const namesWith = (db, word) =>
  Object.entries(NAMED_BY).map(([column, table]) => [column, idsWith(db, table, word)]);

/** A filter for the cases in which each word is found: in the text, the person, the place or the type. */
export async function matchingSearch({ db, user }, search) {
  const words = await wordsOf(user, search);
  const matches = (eb, { word, types, services }) =>
    eb.or([
      contains('cases.searchText', word),
      eb('cases.type', 'in', types),
      eb('cases.serviceType', 'in', services),
      ...namesWith(db, word).map(([column, ids]) => eb(`cases.${column}`, 'in', ids)),
    ]);
  return (eb) => eb.and(words.map((word) => matches(eb, word)));
}

const rowidsOfTypes = (types) =>
  sql`select rowid from cases where ${IS_DECISION} and type in (${sql.join(types)})`;

/** A case that has all the words has them in its text, or has one of them in a name or its type. */
function shortlistFor(db, words) {
  const types = words.flatMap((one) => one.types);
  return anyOf(
    rowidsWith(
      'cases',
      words.map(({ word }) => word),
    ),
    ...words
      .flatMap(({ word }) => namesWith(db, word))
      .map(([column, ids]) => rowidsWhere('cases', column, ids)),
    ...(types.length > 0 ? [rowidsOfTypes(types)] : []),
  );
}

const ifRare = prepared(({ db }, values, words) => ifShort(db, 'cases', shortlistFor(db, words)));

// No index finds the reports of a type or a service, and there are usually many.
const namesReports = ({ types, services }) =>
  services.length > 0 || types.some((type) => REPORT_TYPES.includes(type));

/** The `rowids` of all the cases that can match, if one of the words is rare, or all are together. */
export async function fewCandidates({ db, user }, search) {
  if (!isSqlite(db)) return;
  const indexed = (await wordsOf(user, search)).filter((one) => !namesReports(one));
  const long = indexed.filter(({ word }) => fillsTrigram(word));
  for (const words of [...(long.length > 1 ? [long] : []), ...indexed.map((one) => [one])]) {
    const [short] = (await ifRare({ db }, {}, words)).rows;
    if (short) return short.rowids;
  }
}
