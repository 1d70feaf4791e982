import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The time in Oslo at which the stories end. */
export const NOW = '2027-01-06T12:01';

export const RELEASES = readdirSync(__dirname).filter((name) => /^\d/.test(name));

export const fixture = (release: string, name: string) =>
  readFileSync(join(__dirname, release, name));
