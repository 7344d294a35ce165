import { INBOX_TYPES, SERVICE_TYPES } from '@tenant-housing/common/rules/cases';
import { fold, naturalSortKey } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { rowsWith, searched, searchWords } from '../../database/search.js';
import { ofCaseType } from '../../database/subsets.js';
import { isUnmaskedIn } from '../../policies/masking/maskedSearch.js';
import { visibleEvents } from '../../policies/cases.js';
import { translatorFor } from '../../texts.js';

/** "Room 101" asks for 101. People write the English word in any language. */
function withoutWordForRoom(search, t) {
  const forRoom = ['room', fold(t('inbox.columns.room'))];
  const words = search.split(' ');
  return words.filter((word, index) => !words[index + 1] || !forRoom.includes(fold(word))).join(' ');
}

const commentedWith = ({ db, user }, word) =>
  rowsWith(db, 'statusEvents', word)
    .select('targetId as id')
    .where(visibleEvents(user))
    .$if(user.role === 'company', (query) => query.where(isUnmaskedIn('statusEvents.id', word)));

/** The cases in which each word is found: in the text, a comment, the person, the place, or what the reader calls its type. */
export async function searchedCases({ db, user }, search, { isForCounting } = {}) {
  const t = await translatorFor(user.language);
  const placesOf = (word) => {
    const types = INBOX_TYPES.filter((type) => fold(t(`updates.types.${type}`)).includes(word));
    const services = SERVICE_TYPES.filter((type) => fold(t(`reports.services.${type}`)).includes(word));
    return [
      types.length > 0 && { where: ofCaseType(...types) },
      services.length > 0 && { where: sql`cases."serviceType" in (${sql.join(services)})` },
      // Nearly every comment holds a given letter.
      word.length > 1 && { column: 'cases.id', among: commentedWith({ db, user }, word) },
      { column: 'cases.reporterId', among: rowsWith(db, 'users', word).select('id') },
      { column: 'cases.roomId', among: rowsWith(db, 'rooms', word).select('id') },
      { column: 'cases.propertyId', among: rowsWith(db, 'properties', word).select('id') },
    ];
  };
  const mayMatchText = user.role === 'company' ? (word) => isUnmaskedIn('cases.id', word) : undefined;
  return searched(db, 'cases', withoutWordForRoom(search, t), placesOf, { mayMatchText, isForCounting });
}

/** `matches` as queries to list one after the other: a room that a word names in full comes before those that only hold it. */
export async function bestFirst({ db }, matches, search) {
  const named = db
    .selectFrom('rooms')
    .select('id')
    .where('sortKey', 'in', searchWords(search).map(naturalSortKey));
  const roomIds = (await named.execute()).map(({ id }) => id);
  if (roomIds.length === 0) return [matches];
  const isElsewhere = (eb) => eb.or([eb('cases.roomId', 'is', null), eb('cases.roomId', 'not in', roomIds)]);
  return [matches.where('cases.roomId', 'in', roomIds), matches.where(isElsewhere)];
}
