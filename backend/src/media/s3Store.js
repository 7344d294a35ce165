import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { Client } from 'minio';
import { SetupError } from '../errors.js';

const DEADLINE = 15_000;

/** The deadline runs to the last byte of the answer. */
const withDeadline = ({ request }) => ({
  request: (options, onResponse) =>
    request({ ...options, signal: AbortSignal.timeout(DEADLINE) }, onResponse),
});

/** Whatever goes wrong with the store is no fault of the request, which is worth sending again. */
function fail({ name, code, message }) {
  const reason = name === 'AbortError' ? `no answer in ${DEADLINE / 1000} s` : message || code;
  throw Object.assign(new Error(`The picture store failed: ${reason}`), { code: 'STORE_FAILED' });
}

/** Objects in the bucket that `https://key:secret@host/bucket?region=name` names. */
export function s3Store(s3Url) {
  const url = new URL(s3Url);
  const bucket = url.pathname.replaceAll('/', '');
  if (!bucket || !url.username || !url.password) {
    throw new SetupError('S3_URL must name a key, its secret and a bucket: https://key:secret@host/bucket');
  }
  const client = new Client({
    endPoint: url.hostname,
    port: Number(url.port) || undefined,
    useSSL: url.protocol === 'https:',
    transport: withDeadline(url.protocol === 'https:' ? https : http),
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? 'us-east-1',
  });

  return {
    put: (name, bytes) => client.putObject(bucket, name, bytes).catch(fail),
    get: (name) =>
      client
        .getObject(bucket, name)
        .then(buffer)
        .catch((error) => (error.code === 'NoSuchKey' ? null : fail(error))),
    remove: (name) => client.removeObject(bucket, name).catch(fail),
    names: () =>
      client
        .listObjectsV2(bucket)
        .map(({ name }) => name)
        .toArray()
        .catch(fail),
  };
}
