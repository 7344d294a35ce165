import { accounts } from './accounts.js';
import { cases } from './cases.js';
import { checklists } from './checklists.js';
import { delivery } from './delivery.js';
import { documents } from './documents.js';
import { media } from './media.js';
import { moveOuts } from './moveOuts.js';
import { messages } from './messages.js';
import { places } from './places.js';
import { stays } from './stays.js';
import { timeEntries } from './timeEntries.js';

// A table comes after the tables that it refers to.
const PARTS = [
  accounts,
  media,
  places,
  checklists,
  stays,
  cases,
  delivery,
  moveOuts,
  documents,
  messages,
  timeEntries,
];

export async function firstRelease(tools) {
  for (const part of PARTS) await part(tools);
}
