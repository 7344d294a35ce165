import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { Client } from 'minio';
import { findProgram, freePort } from './programs.js';
import { eventually } from './waiting.js';

const KEYS = { accessKey: 'housing', secretKey: 'test/secret+key' };
const SETTLING = 15_000;
const LISTENERS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

/** A SeaweedFS server on loopback with one bucket. `url` is a value for S3_URL. */
export async function startS3() {
  const weed = findProgram('weed', 'Install SeaweedFS (conda-forge has it as seaweedfs).');
  const folder = await mkdtemp(join(tmpdir(), 'housing-s3-'));
  const identity = { name: 'housing', credentials: [KEYS], actions: ['Admin', 'Read', 'Write', 'List'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = Object.fromEntries(
    await Promise.all(LISTENERS.map(async (name) => [name, await freePort()])),
  );
  const child = spawn(
    weed,
    [
      ...['server', '-s3', '-s3.config=s3.json', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1'],
      ...['-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.max=20', '-s3.port.iceberg=0'],
      ...Object.entries(ports).map(([name, port]) => `-${name}=${port}`),
    ],
    { cwd: folder, stdio: 'ignore' },
  );
  const exited = once(child, 'exit');
  const port = ports['s3.port'];
  const client = new Client({ endPoint: '127.0.0.1', port, useSSL: false, region: 'us-east-1', ...KEYS });

  async function stop() {
    child.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true });
  }
  await eventually(
    () =>
      client.makeBucket('pictures').then(
        () => true,
        () => false,
      ),
    'SeaweedFS started',
  ).catch(async (error) => {
    await stop();
    throw error;
  });
  // A new server makes no volumes for its first ten seconds, and writes that come together then stall for minutes.
  await pause(SETTLING);
  return {
    url: `http://${KEYS.accessKey}:${encodeURIComponent(KEYS.secretKey)}@127.0.0.1:${port}/pictures`,
    stop,
  };
}
