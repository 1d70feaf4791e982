import type { ErrorReply } from '@/core/api/errors';

import { RefusedError, UnreachableError } from './api-errors';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export type RequestOptions = {
  /** Sent as JSON. */
  body?: unknown;
  /** Values that are `null` or `undefined` are left out. */
  query?: Record<string, string | number | null | undefined>;
  timeoutMs?: number;
};

type Destination = { serverUrl: string; token?: string };

const TIMEOUT_MS = 10_000;

function queryText(query: RequestOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length ? `?${pairs.join('&')}` : '';
}

/** One call to a server's API. It rejects with `RefusedError` or `UnreachableError`. */
export async function sendRequest<Reply>(
  { serverUrl, token }: Destination,
  method: Method,
  path: string,
  { body, query, timeoutMs = TIMEOUT_MS }: RequestOptions = {},
): Promise<Reply> {
  const abort = new AbortController();
  const timeout = setTimeout(() => abort.abort(), timeoutMs);
  let response: Response;
  let reply: unknown;
  try {
    response = await fetch(`${serverUrl}/api${path}${queryText(query)}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: abort.signal,
    });
    reply = response.status === 204 ? undefined : await response.json();
  } catch {
    throw new UnreachableError();
  } finally {
    clearTimeout(timeout);
  }
  if (response.ok) return reply as Reply;
  // Anything but the API's own refusal comes from a proxy or a Wi-Fi portal, even a 401.
  const refusal = (reply as Partial<ErrorReply> | null)?.error;
  throw refusal?.code ? new RefusedError(response.status, refusal) : new UnreachableError();
}
