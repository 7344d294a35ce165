import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty installation: on PostgreSQL when `TEST_DATABASE_URL` is set, else on SQLite. */
export async function emptyInstallation({ onPostgres = Boolean(process.env.TEST_DATABASE_URL) } = {}) {
  const environment = { PORT: '0', DATA_DIR: await mkdtemp(join(tmpdir(), 'housing-')) };
  const database = `housing_${randomBytes(8).toString('hex')}`;
  if (onPostgres) {
    await administer(`create database ${database}`);
    const url = new URL(process.env.TEST_DATABASE_URL);
    url.pathname = database;
    environment.DATABASE_URL = url.href;
  }

  async function remove() {
    await rm(environment.DATA_DIR, { recursive: true, force: true });
    if (onPostgres) await administer(`drop database ${database} with (force)`);
  }
  return { environment, remove };
}
