import { handOverFile } from '../platform/files';
import { getBytes } from './api';

const TYPES = { pdf: 'application/pdf', csv: 'text/csv', zip: 'application/zip' };

/** Fetches a file as the signed-in user, and shares it from a phone or saves it from a browser. */
export async function downloadFile(url, { name, params }) {
  const file = { name: name.replace(/[\\/:*?"<>|%#]/g, '-'), type: TYPES[name.split('.').at(-1)] };
  await handOverFile(await getBytes(url, params), file);
}
