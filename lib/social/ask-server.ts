import { ERROR_STATUSES } from '@/core/api/errors';
import { RefusedError } from '@/lib/api/api-errors';
import { callApi } from '@/lib/api/call-api';
import type { Method } from '@/lib/api/send-request';

/** `denied` means that the thing is gone, or no longer the user's to see. */
export type Failure =
  { status: 'offline' } | { status: 'refused'; message: string; denied: boolean };

export type Answer<Reply> = { status: 'ok'; reply: Reply } | Failure;

const DENIALS: number[] = [ERROR_STATUSES.forbidden, ERROR_STATUSES.not_found];

/** Never rejects. Being signed out counts as offline, so that work waits for its owner's return. */
export async function askServer<Reply>(
  method: Method,
  path: string,
  body?: object,
): Promise<Answer<Reply>> {
  try {
    return { status: 'ok', reply: await callApi<Reply>(method, path, { body }) };
  } catch (error) {
    if (!(error instanceof RefusedError) || error.code === 'unauthorized') {
      return { status: 'offline' };
    }
    return { status: 'refused', message: error.message, denied: DENIALS.includes(error.status) };
  }
}
