import { access } from './access.js';
import { addresses } from './addresses.js';
import { bookings } from './bookings.js';
import { contractHistory } from './contractHistory.js';
import { conversations } from './conversations.js';
import { entranceChange } from './entranceChange.js';
import { findings } from './findings.js';
import { firstRelease } from './firstRelease/index.js';
import { houseNotices } from './houseNotices.js';
import { lateWork } from './lateWork.js';
import { listIndexes } from './listIndexes.js';
import { plainIndexes } from './plainIndexes.js';
import { pruning } from './pruning.js';
import { roomCheck } from './roomCheck.js';
import { searchIndexes } from './searchIndexes.js';
import { stayLists } from './stayLists.js';
import { wordIndex } from './wordIndex.js';

/** In order. A released migration never changes: add the next one. */
export const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-room-check': roomCheck,
  '003-word-index': wordIndex,
  '004-list-indexes': listIndexes,
  '005-entrance-change': entranceChange,
  '006-pruning': pruning,
  '007-access': access,
  '008-late-work': lateWork,
  '009-bookings': bookings,
  '010-conversations': conversations,
  '011-findings': findings,
  '012-plain-indexes': plainIndexes,
  '013-stay-lists': stayLists,
  '014-contract-history': contractHistory,
  '015-addresses': addresses,
  '016-house-notices': houseNotices,
  '017-search-indexes': searchIndexes,
};
