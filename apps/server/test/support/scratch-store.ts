import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** With this set, the suite runs on PostgreSQL: each server gets a database of its own there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function queryOnce(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

const administer = (statement) => queryOnce(POSTGRES_URL, statement);

/** An empty data folder and database, as the settings that name them. */
export async function scratchStore() {
  const dir = mkdtempSync(join(tmpdir(), 'cwg-test-'));
  const database = `cwg_${randomBytes(8).toString('hex')}`;
  const settings: Record<string, string> = { DATA_DIR: join(dir, 'data'), PORT: '0' };
  if (POSTGRES_URL) {
    await administer(`create database ${database}`);
    settings.DATABASE_URL = Object.assign(new URL(POSTGRES_URL), { pathname: database }).href;
  }
  return {
    dir,
    settings,
    async remove() {
      if (POSTGRES_URL) await administer(`drop database ${database} with (force)`);
      rmSync(dir, { recursive: true });
    },
  };
}
