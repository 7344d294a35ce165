import { INBOX_TYPES, SERVICE_TYPES } from '@tenant-housing/common/rules/cases';
import { fold } from '@tenant-housing/common/text/fold';
import { contains } from '../../database/rows.js';
import { translatorFor } from '../../texts.js';

const MOST_WORDS = 6;

const idsWith = (eb, table, word) =>
  eb.selectFrom(`${table} as named`).select('named.id').where(contains('named.searchText', word));

/**
 * A filter for the cases in which each word is found: in the text, the person, the place, or what the reader's
 * language calls the type.
 */
export async function matchingSearch(user, search) {
  const t = await translatorFor(user.language);
  // The longest word is the likeliest to rule a case out, so it is tried first.
  const words = fold(search)
    .split(' ')
    .sort((one, other) => other.length - one.length)
    .slice(0, MOST_WORDS);

  function matches(eb, word) {
    const types = INBOX_TYPES.filter((type) => fold(t(`updates.types.${type}`)).includes(word));
    const services = SERVICE_TYPES.filter((type) => fold(t(`reports.services.${type}`)).includes(word));
    return eb.or([
      contains('cases.searchText', word),
      eb('cases.type', 'in', types),
      eb('cases.serviceType', 'in', services),
      eb('cases.reporterId', 'in', idsWith(eb, 'users', word)),
      eb('cases.roomId', 'in', idsWith(eb, 'rooms', word)),
      eb('cases.propertyId', 'in', idsWith(eb, 'properties', word)),
    ]);
  }

  return (eb) => eb.and(words.map((word) => matches(eb, word)));
}
