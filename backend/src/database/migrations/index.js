import { firstRelease } from './firstRelease/index.js';

/** In order. A released migration never changes: add the next one. */
export const MIGRATIONS = { '001-first-release': firstRelease };
