// `npm run fixtures` keeps this version's data in a folder beside this file, for later ones to open.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readToken } from '@/lib/api/token-store';
import { activeProfileId } from '@/lib/profiles/active-profile';
import { version } from '@/package.json';

import { exportFile } from '../csv/log';
import { disk } from '../helpers/fake-sqlite';
import { testServer } from '../helpers/server';
import { liveOnPhone } from './phone-story';
import { meetOthers } from './server-story';

const server = testServer();

/** Without psql's commands and the session's settings, the dump loads in PGlite too. */
async function dumpServer() {
  const [{ name }] = await server.sql('select current_database() as name');
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL!), { pathname: name });
  const dump = execFileSync('pg_dump', ['--column-inserts', '--no-owner', '--no-acl', url.href]);
  return String(dump).replace(/^(--.*|\\.*|SET .*|SELECT pg_catalog.set_config.*|)\n/gm, '');
}

async function emptyTables() {
  const phone = disk.sqlite.prepare("select name from sqlite_master where type = 'table'").all();
  const empty = phone.filter(({ name }) => !disk.sqlite.prepare(`select 1 from ${name}`).get());
  const tables = "select tablename as name from pg_tables where schemaname = 'public'";
  for (const { name } of await server.sql(tables)) {
    if ((await server.sql(`select 1 from "${name}"`)).length === 0) empty.push({ name });
  }
  return empty;
}

test(`the fixtures of ${version} have a row in every table`, async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask'] });
  const { placeId } = await liveOnPhone(server);
  const token = (await readToken(activeProfileId()))!;
  await meetOthers(server, token, placeId);
  expect(await emptyTables()).toEqual([]);

  const files = {
    'phone.db': disk.sqlite.exec('vacuum').serialize(),
    'keychain.json': `${JSON.stringify({ [`token.${activeProfileId()}`]: token }, null, 2)}\n`,
    'server.sql': await dumpServer(),
    'export.csv': await exportFile(),
  };
  // This fails if the folder exists: a release's files are never made again.
  mkdirSync(join(__dirname, version));
  for (const [name, bytes] of Object.entries(files)) {
    writeFileSync(join(__dirname, version, name), bytes);
  }
});
