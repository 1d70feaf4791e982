import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { PASSWORD } from '@/__tests__/helpers/server';
import { sessionAt } from '@/__tests__/helpers/sessions';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'rime-'));
const started = [];

/** The server as `npm start` runs it, on the embedded database. */
async function start(settings = {}, args = []) {
  const env = { PATH: process.env.PATH, DATA_DIR, PORT: '0', ...settings };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', ...args], { env });
  started.push(child);
  let output = '';
  const exited = once(child, 'close');
  const address = await new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on(
        'data',
        (chunk) => /http:\S+/.test((output += chunk)) && resolve(/http:\S+/.exec(output)[0]),
      );
    }
    exited.then(resolve);
  });
  async function call(path, body?, token = '') {
    const options = {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}` },
    };
    const [reply] = await once(
      request(address + path, options).end(JSON.stringify(body)),
      'response',
    );
    return JSON.parse(await text(reply));
  }
  return { child, call, exited, output: () => output };
}

afterAll(() => {
  started.forEach((child) => child.kill('SIGKILL'));
  rmSync(DATA_DIR, { recursive: true, force: true });
});

test('a server killed during writes keeps what it acknowledged, and its folder takes one server', async () => {
  const first = await start();
  const { token } = await first.call('/api/auth/signup', { handle: 'owner', password: PASSWORD });
  const sync = (server, changes) =>
    server.call('/api/sessions/sync', { cursor: null, sentAt: Date.now(), changes }, token);
  expect((await start()).output()).toContain('Another server is using');

  const acknowledged = [];
  const writes = Array.from({ length: 40 }, async () => {
    const data = sessionAt('2025-01-06T07:00');
    await sync(first, [{ kind: 'session', id: data.id, data, updatedAt: 1, baseUpdatedAt: null }]);
    if (acknowledged.push(data.id) === 10) first.child.kill('SIGKILL');
  });
  await Promise.allSettled(writes);
  expect(acknowledged.length).toBeGreaterThanOrEqual(10);
  expect(first.output()).not.toMatch(new RegExp(`${token}|${PASSWORD}`));

  const second = await start({
    APP_ID: 'com.example.rime',
    APPLE_TEAM_ID: 'TEAM',
    ANDROID_CERT_SHA256: 'AA:BB',
  });
  expect((await sync(second, [])).records.map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledged),
  );
  expect(await second.call('/api/health')).toEqual({ ok: true });
  expect(
    (await second.call('/.well-known/apple-app-site-association')).applinks.details[0].appIDs,
  ).toEqual(['TEAM.com.example.rime']);
  expect(
    (await second.call('/.well-known/assetlinks.json'))[0].target.sha256_cert_fingerprints,
  ).toEqual(['AA:BB']);
  second.child.kill('SIGTERM');
  expect(await second.exited).toEqual([0, null]);
}, 240_000);

test('an argument that the server does not know is refused, with the way to set a port', async () => {
  const { exited, output } = await start({}, ['--port', '9000']);
  expect(await exited).toEqual([1, null]);
  expect(output()).toMatch(/does not know the argument --port[^]*PORT=8080/);
});
