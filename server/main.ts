import { join } from 'node:path';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { compress } from 'hono/compress';

import { createApp } from './app';
import { appLinks } from './app-links';
import { answerArguments } from './command-line';
import { readConfig, type Config } from './config';
import type { Database } from './db/database';
import { requestLog } from './http/request-log';
import { webApp } from './web-app';

// Both paths hold for this file and for its bundle, dist/rime.js.
const MIGRATIONS = join(__dirname, '../server/drizzle');
const WEB_APP = join(__dirname, '../dist/web');

/** Only the driver in use is loaded: the embedded database alone takes hundreds of megabytes. */
async function openDatabase({ DATABASE_URL, DATA_DIR }: Config): Promise<Database> {
  return DATABASE_URL
    ? (await import('./db/postgres')).openPostgres(DATABASE_URL, MIGRATIONS)
    : (await import('./db/embedded')).openEmbedded(DATA_DIR, MIGRATIONS);
}

function fail(error: Error): never {
  console.error(`Rime could not start. ${error.message}`);
  process.exit(1);
}

async function start(): Promise<void> {
  const answer = answerArguments(process.argv.slice(2));
  if (answer) return console.log(answer);

  const config = readConfig(process.env);
  const database = await openDatabase(config);
  const site = new Hono()
    .use('/api/*', requestLog(console.log))
    .use(compress())
    .route('/', await createApp(database, config))
    .route('/', appLinks(config))
    .route('/', webApp(WEB_APP));

  const server = serve(
    { fetch: site.fetch, hostname: config.HOST, port: config.PORT },
    ({ port }) => {
      const host = config.HOST.includes(':') ? `[${config.HOST}]` : config.HOST;
      console.log(`Rime is running at http://${host}:${port}`);
    },
  );
  server.on('error', (error) => database.close().finally(() => fail(error)));

  // Requests under way are answered first.
  const stop = (): unknown => server.close(() => database.close().finally(() => process.exit()));
  process.once('SIGINT', stop).once('SIGTERM', stop);
}

start().catch(fail);
