import { join } from 'node:path';

import { version } from '@/package.json';

const USAGE = `Usage: rime [--help | --version]

Serves the web app and its API. Settings are environment variables:

  PORT=8080 HOST=127.0.0.1 DATA_DIR=data rime

The rest are in ${join(__dirname, '../docs/server.md')}`;

/** What to print instead of starting. An option such as `--port` is refused, never ignored. */
export function answerArguments([argument]: string[]): string | undefined {
  if (argument === undefined) return undefined;
  if (argument === '--help' || argument === '-h') return USAGE;
  if (argument === '--version') return version;
  throw new Error(`It does not know the argument ${argument}.\n\n${USAGE}`);
}
