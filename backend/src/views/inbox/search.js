import { INBOX_TYPES, SERVICE_TYPES } from '@tenant-housing/common/rules/cases';
import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { rowsWith, searched } from '../../database/search.js';
import { ofCaseType } from '../../database/subsets.js';
import { isUnmaskedIn } from '../../policies/masking/maskedSearch.js';
import { translatorFor } from '../../texts.js';

/** The cases in which each word is found: in the text, the person, the place, or what the reader calls its type. */
export async function searchedCases({ db, user }, search) {
  const t = await translatorFor(user.language);
  const placesOf = (word) => {
    const types = INBOX_TYPES.filter((type) => fold(t(`updates.types.${type}`)).includes(word));
    const services = SERVICE_TYPES.filter((type) => fold(t(`reports.services.${type}`)).includes(word));
    return [
      types.length > 0 && { where: ofCaseType(...types) },
      services.length > 0 && { where: sql`cases."serviceType" in (${sql.join(services)})` },
      { column: 'cases.reporterId', among: rowsWith(db, 'users', word).select('id') },
      { column: 'cases.roomId', among: rowsWith(db, 'rooms', word).select('id') },
      { column: 'cases.propertyId', among: rowsWith(db, 'properties', word).select('id') },
    ];
  };
  const isReadable = user.role === 'company' ? (word) => isUnmaskedIn('cases.id', word) : undefined;
  return searched(db, 'cases', search, placesOf, isReadable);
}
