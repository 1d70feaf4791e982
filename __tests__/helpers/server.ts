import { randomUUID } from 'node:crypto';

import { startServerThread } from './server-thread';

export const PASSWORD = 'cold water 4 degrees';

export type TestServer = ReturnType<typeof testServer>;
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>;

type Options = { token?: string; body?: unknown; text?: string; headers?: Record<string, string> };

/**
 * Call it at the top of a test file. It runs the real API on an in-memory database, or on PostgreSQL
 * when TEST_DATABASE_URL is set, emptied before each test. Paths leave out `/api`.
 */
export function testServer(settings: Record<string, string> = {}) {
  let thread: ReturnType<typeof startServerThread>;
  beforeAll(async () => {
    thread = startServerThread({ LOCAL_BILLING: 'true', ADDRESS_LIMIT: '100000', ...settings });
    await thread.ask('routes');
  }, 120_000);
  beforeEach(() => thread.ask('reset'));
  afterAll(() => thread.ask('close').finally(thread.stop));

  /** Under jest's fake clock the server reads the same time as the test. */
  const fakeNow = () => ('clock' in Date ? Date.now() : undefined);

  async function request(method: string, path: string, options: Options = {}) {
    const { token, body, text = JSON.stringify(body) } = options;
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    const headers = { 'Content-Type': 'application/json', ...authorization, ...options.headers };
    const init = { method, headers, body: text };
    const reply = await thread.ask('request', `/api${path}`, init, fakeNow());
    const bytes = Buffer.from(reply.bytes);
    const isJson = reply.headers['content-type']?.includes('json');
    return { ...reply, bytes, body: isJson ? JSON.parse(bytes.toString()) : null } as {
      status: number;
      headers: Record<string, string>;
      bytes: Buffer;
      body: any;
    };
  }

  function as(token?: string) {
    const verb = (method: string) => (path: string, body?: unknown) =>
      request(method, path, { token, body });
    return { get: verb('GET'), post: verb('POST'), put: verb('PUT'), delete: verb('DELETE') };
  }

  async function signUp(handle = `u${randomUUID().slice(0, 8)}`, { pro = false } = {}) {
    const { status, body } = await as().post('/auth/signup', { handle, password: PASSWORD });
    expect(status).toBe(201);
    const client = as(body.token);
    if (pro) await client.post('/billing/purchase', { plan: 'monthly' });

    let stamp = 0;
    async function change(kind: string, records: { id: string; data: unknown }[]) {
      const [baseUpdatedAt, sentAt] = [stamp, Date.now()];
      stamp = Math.max(sentAt, stamp + 1);
      const changes = records.map((each) => ({ kind, ...each, updatedAt: stamp, baseUpdatedAt }));
      const reply = await client.post('/sessions/sync', { cursor: null, sentAt, changes });
      expect(reply.body.results.filter(({ status }) => status === 'refused')).toEqual([]);
    }
    return {
      ...client,
      id: body.user.id as string,
      token: body.token as string,
      recoveryCode: body.recoveryCode as string,
      handle,
      /** Syncs sessions, plans or places, as this person's phone would. */
      save: (kind: 'session' | 'plan' | 'place', ...records: { id: string }[]) =>
        change(
          kind,
          records.map((data) => ({ id: data.id, data })),
        ),
      remove: (kind: 'session' | 'plan' | 'place', id: string) =>
        change(kind, [{ id, data: null }]),
    };
  }

  /** Stands in for the phone's `fetch`, whatever the host. The reply is there by the next `pass`. */
  async function fetch(url: unknown, { method, headers, body }: RequestInit = {}) {
    const path = String(url).replace(/^\w+:\/\/[^/]+/, '');
    const init = { method, body, headers: Object.fromEntries(new Headers(headers)) };
    const reply = thread.askNow('request', path, init, fakeNow());
    const text = Buffer.from(reply.bytes).toString();
    return {
      status: reply.status,
      ok: reply.status < 300,
      headers: new Headers(reply.headers),
      text: async () => text,
      json: async () => JSON.parse(text),
    } as Response;
  }

  return {
    ...as(),
    as,
    request,
    signUp,
    fetch,
    sql: (text: string, values?: unknown[]): Promise<any[]> => thread.ask('sql', text, values),
    /** How many queries the routes run, outside transactions, during `work`. */
    async countQueries(work: () => Promise<unknown>) {
      const before = await thread.ask('queries');
      await work();
      return (await thread.ask('queries')) - before;
    },
    routes: (): Promise<{ method: string; path: string }[]> => thread.ask('routes'),
    /** Restarts the app with other settings, on the same data, until the test ends. */
    configure: (changes: Record<string, string>) => thread.ask('configure', changes),
    /** Replaces the database with an empty one that has a new identity. */
    reset: () => thread.ask('reset'),
    /** Replaces the database with a SQL dump, and migrates it. */
    restore: (dump: string) => thread.ask('restore', dump),
  };
}
