/** @jest-environment node */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { webApp } from '@/server/web-app';

const FOR_EVER = 'public, max-age=31536000, immutable';
const root = mkdtempSync(join(tmpdir(), 'rime-web-'));
for (const name of ['index.html', 'favicon.ico', '_expo/index-1a.js', 'assets/Inter.2b.ttf']) {
  mkdirSync(dirname(join(root, name)), { recursive: true });
  writeFileSync(join(root, name), name);
}
afterAll(() => rmSync(root, { recursive: true }));

test.each([
  ['/_expo/index-1a.js', 200, FOR_EVER],
  ['/assets/Inter.2b.ttf', 200, FOR_EVER],
  ['/_expo/index-3c.js', 404, 'no-store'],
  ['/', 200, 'no-cache'],
  ['/favicon.ico', 200, 'no-cache'],
  ['/plans/new', 200, 'no-cache'],
])('%s answers %i with Cache-Control: %s', async (path, status, policy) => {
  const reply = await webApp(root).request(path, { method: 'HEAD' });
  expect([reply.status, reply.headers.get('Cache-Control')]).toEqual([status, policy]);
});
