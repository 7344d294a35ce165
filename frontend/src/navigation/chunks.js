// The app starts with its frame and a resident's Home. All else is in these chunks.
import { createChunk } from '../utils/chunks';

export const signInChunk = createChunk(() => import('./signIn'));

export const screensChunk = createChunk(() => {
  signInChunk.load();
  return import('./screens');
});
