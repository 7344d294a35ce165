// The app starts with its frame, sign-in and a resident's Home. The other screens are in this chunk.
import { createChunk } from '../utils/chunks';

export const screensChunk = createChunk(() => import('./screens'));
