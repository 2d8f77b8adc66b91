import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function run(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own on the tests' PostgreSQL, if this run has one. */
export async function newPostgresDatabase(
  serverUrl = process.env.TEST_POSTGRES_URL,
) {
  if (!serverUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(serverUrl, `create database ${name}`);
  return {
    url: new URL(name, serverUrl).href,
    drop: () => run(serverUrl, `drop database ${name} with (force)`),
  };
}
