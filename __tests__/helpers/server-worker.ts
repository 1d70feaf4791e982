// The real API in a thread of its own, where PGlite has real timers and dynamic import.
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { workerData } from 'node:worker_threads';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { createApp } from '@/server/app';
import { readConfig } from '@/server/config';
import { migratedPglite } from '@/server/db/embedded';
import { openPostgres } from '@/server/db/postgres';

const { port, blockingPort, signal, settings, postgresUrl } = workerData;
const migrations = join(__dirname, '../../server/drizzle');

const realNow = Date.now;
let fakeNow: number | undefined;
Date.now = () => fakeNow ?? realNow();

/** Making a cluster takes seconds, so an empty one is kept for each install of PGlite. */
async function emptyCluster() {
  const installed = statSync(require.resolve('@electric-sql/pglite')).mtimeMs;
  const file = join(tmpdir(), `rime-empty-cluster-${installed}.tar`);
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const draft = `${file}.${randomUUID()}`;
    writeFileSync(draft, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    renameSync(draft, file);
    await client.close();
  }
  return new Blob([readFileSync(file)]);
}

async function runOn(connectionString: string, statements: string) {
  const pool = new pg.Pool({ connectionString });
  await pool.query(statements).finally(() => pool.end());
}

/** Loads the dump, if there is one, and then migrates. */
async function newDatabase(dump = '') {
  if (!postgresUrl) {
    const client = await PGlite.create({ loadDataDir: await emptyCluster() });
    await client.exec(dump);
    return migratedPglite(client, migrations);
  }
  const url = new URL(postgresUrl);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  await runOn(postgresUrl, `create database ${url.pathname.slice(1)}`);
  await runOn(url.href, dump);
  return openPostgres(url.href, migrations);
}

async function start() {
  let database = await newDatabase();
  let app = await createApp(database, readConfig(settings));
  const configure = async (changes = {}) => {
    app = await createApp(database, readConfig({ ...settings, ...changes }));
  };
  let queries = 0;
  (database.db as any).session.logger = { logQuery: () => queries++ };
  const sql = async (text, values) => (await database.query(text, values)).rows;

  return {
    configure,
    sql,
    queries: () => queries,
    routes: () => app.routes.map(({ method, path }) => ({ method, path })),
    async reset() {
      const tables = await sql("select tablename from pg_tables where schemaname = 'public'");
      await sql(`truncate ${tables.map(({ tablename }) => `"${tablename}"`).join(', ')}`);
      await configure();
    },
    async restore(dump) {
      await database.close();
      database = await newDatabase(dump);
      await configure();
    },
    async request(path, init, now) {
      fakeNow = now;
      const incoming = { socket: { remoteAddress: '127.0.0.1' } };
      const reply = await app.request(path, init, { incoming });
      const bytes = new Uint8Array(await reply.arrayBuffer());
      return { status: reply.status, headers: Object.fromEntries(reply.headers), bytes };
    },
    close: () => database.close(),
  };
}

const started = start();
const answer = ({ id, name, args }) =>
  started
    .then((actions) => actions[name](...args))
    .then(
      (value) => ({ id, value }),
      (error) => ({ id, error: `${error.stack}\n${error.cause ?? ''}` }),
    );

port.on('message', async (message) => port.postMessage(await answer(message)));
blockingPort.on('message', async (message) => {
  blockingPort.postMessage(await answer(message));
  Atomics.store(signal, 0, 1);
  Atomics.notify(signal, 0);
});
