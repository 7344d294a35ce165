import { accounts } from './accounts.js';
import { cases } from './cases.js';
import { delivery } from './delivery.js';
import { media } from './media.js';
import { moveOuts } from './moveOuts.js';
import { places } from './places.js';
import { stays } from './stays.js';

// A table comes after the tables that it refers to.
const PARTS = [accounts, media, places, stays, cases, delivery, moveOuts];

export async function firstRelease(tools) {
  for (const part of PARTS) await part(tools);
}
