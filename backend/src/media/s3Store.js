import { buffer } from 'node:stream/consumers';
import { Client } from 'minio';
import { SetupError } from '../errors.js';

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
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? 'us-east-1',
  });

  return {
    put: (name, bytes) => client.putObject(bucket, name, bytes),
    get: (name) =>
      client.getObject(bucket, name).then(buffer, (error) => {
        if (error.code === 'NoSuchKey') return null;
        throw error;
      }),
    remove: (name) => client.removeObject(bucket, name),
  };
}
