import { firstRelease } from './firstRelease/index.js';
import { roomCheck } from './roomCheck.js';

/** In order. A released migration never changes: add the next one. */
export const MIGRATIONS = { '001-first-release': firstRelease, '002-room-check': roomCheck };
