import { PASSWORD, testServer } from '@/__tests__/helpers/server';

const server = testServer({ GUESS_LIMIT: '3' });
const signIn = (handle, password, headers = {}) =>
  server.request('POST', '/auth/signin', { body: { handle, password }, headers });

test('signs in however the handle is typed, from the phone too', async () => {
  const kari = await server.signUp('kari');
  const reply = await server.fetch('http://rime.test/api/auth/signin', {
    method: 'POST',
    body: JSON.stringify({ handle: ' @Kari ', password: PASSWORD }),
  });
  const me = await server.as((await reply.json()).token).get('/me');
  expect(me.body).toEqual({
    id: kari.id,
    handle: 'kari',
    displayName: 'kari',
    isPro: false,
    createdAt: expect.any(Number),
  });
});

test('gives a handle to one of two people who ask at once', async () => {
  const replies = await Promise.all(
    ['kari', 'KARI'].map((handle) => server.post('/auth/signup', { handle, password: PASSWORD })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('answers a wrong password and an unknown handle alike', async () => {
  await server.signUp('kari');
  for (const reply of [await signIn('kari', 'wrong'), await signIn('nobody', PASSWORD)]) {
    expect(reply).toMatchObject({ status: 403, body: { error: { code: 'wrong_credentials' } } });
  }
});

test('stores no password, token or recovery code', async () => {
  const { token, recoveryCode } = await server.signUp();
  const stored = JSON.stringify(await server.sql('select * from users, tokens'));
  for (const secret of [PASSWORD, token, recoveryCode]) expect(stored).not.toContain(secret);
});

test('signing out ends that token alone', async () => {
  const kari = await server.signUp('kari');
  const otherPhone = server.as((await signIn('kari', PASSWORD)).body.token);
  expect((await kari.post('/auth/signout')).status).toBe(204);
  expect((await kari.get('/me')).status).toBe(401);
  expect((await otherPhone.get('/me')).status).toBe(200);
});

test('a recovery code works once, and signs out every phone', async () => {
  const kari = await server.signUp('kari');
  const recoveryCode = kari.recoveryCode.toLowerCase().replaceAll('-', ' ');
  const recover = () =>
    server.post('/auth/recover', { handle: 'kari', recoveryCode, password: 'a new password' });

  expect((await recover()).body.recoveryCode).not.toBe(kari.recoveryCode);
  expect((await recover()).body.error.code).toBe('wrong_recovery_code');
  expect((await kari.get('/me')).status).toBe(401);
  expect((await signIn('kari', PASSWORD)).status).toBe(403);
  expect((await signIn('kari', 'a new password')).status).toBe(200);
});

test('limits parallel guesses, across a restart, whatever address they claim', async () => {
  await server.signUp('kari');
  const guesses = await Promise.all(
    [1, 2, 3, 4, 5].map((n) => signIn('kari', 'wrong', { 'X-Forwarded-For': `192.0.2.${n}` })),
  );
  expect(guesses.map(({ status }) => status).sort()).toEqual([403, 403, 403, 429, 429]);

  await server.configure({});
  const { body, headers } = await signIn('kari', PASSWORD);
  expect(body.error).toEqual({ code: 'rate_limited', retryAfterSec: +headers['retry-after'] });
});

test("behind a proxy, a stranger's guesses do not lock the owner out", async () => {
  await server.configure({ TRUSTED_PROXIES: '1' });
  await server.signUp('kari');
  const guess = (n) => signIn('kari', 'wrong', { 'X-Forwarded-For': `192.0.2.${n}, 192.0.2.99` });
  for (const n of [1, 2, 3]) await guess(n);
  expect((await guess(4)).status).toBe(429);
  expect((await signIn('kari', PASSWORD, { 'X-Forwarded-For': '192.0.2.7' })).status).toBe(200);
});

test('limits sign-ups from one address', async () => {
  await server.configure({ ADDRESS_LIMIT: '1' });
  await server.signUp();
  const second = await server.post('/auth/signup', { handle: 'ola', password: PASSWORD });
  expect(second.status).toBe(429);
});

test('only billing changes isPro', async () => {
  const kari = await server.signUp();
  await kari.put('/me', { displayName: ' Kari ', isPro: true });
  expect((await kari.get('/me')).body).toMatchObject({ displayName: 'Kari', isPro: false });

  await kari.post('/billing/purchase', { plan: 'yearly' });
  expect((await kari.post('/billing/restore')).body).toEqual({ isPro: true, plan: 'yearly' });
  expect((await kari.post('/billing/cancel')).body).toEqual({ isPro: false, plan: null });
});

test('sells nothing where local billing is off', async () => {
  await server.configure({ LOCAL_BILLING: 'false' });
  const kari = await server.signUp();
  expect((await server.get('/billing/plans')).body).toEqual({ plans: [] });
  const purchase = await kari.post('/billing/purchase', { plan: 'monthly' });
  expect(purchase.body.error.code).toBe('billing_unavailable');
  expect((await kari.get('/billing/entitlement')).body.isPro).toBe(false);
});
