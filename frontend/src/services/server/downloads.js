import { handOverFile } from '../../platform/device/files';
import { getBytes } from './api';

const TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};
// What a file system refuses, and what Android cannot have in a file's URI.
const NOT_IN_NAMES = /[\\/:*?"<>|%#[\]{}^`]/g;

/** Fetches a file as the signed-in user, and shares it from a phone or saves it from a browser. */
export async function downloadFile(url, { name, params }) {
  const file = { name: name.replace(NOT_IN_NAMES, '-'), type: TYPES[name.split('.').at(-1)] };
  await handOverFile(await getBytes(url, params), file);
}
