import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { ERROR_STATUSES, type ErrorCode, type ErrorReply, type Refusal } from '@/core/api/errors';

type Details = Omit<Refusal, 'code'>;

/** Throw it to refuse a request, which also rolls back the transaction around it. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    readonly details: Details = {},
  ) {
    super(code);
  }
}

/** One of the refusals that every route shares. */
export function refusal(code: ErrorCode, details?: Details): ApiError {
  return new ApiError(ERROR_STATUSES[code], code, details);
}

/** The row, or a 404. What belongs to someone else is treated as not there. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw refusal('not_found');
  return row;
}

/** PostgreSQL's codes for a request's own faults. */
const DATABASE_REFUSALS: Record<string, ErrorCode> = {
  /** Text with a NUL in it. */
  '22021': 'invalid_request',
  /** A row points at one that has just been deleted. */
  '23503': 'not_found',
};

function asApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // drizzle's wrapper quotes the query's values, which must stay out of the log.
  const cause: NodeJS.ErrnoException = error.cause instanceof Error ? error.cause : error;
  const code = DATABASE_REFUSALS[cause.code ?? ''];
  if (!code) console.error(cause.stack);
  return refusal(code ?? 'server_error');
}

export function replyWithError(error: Error, c: Context): Response {
  const { status, code, details } = asApiError(error);
  if (details.retryAfterSec) c.header('Retry-After', String(details.retryAfterSec));
  return c.json({ error: { code, ...details } } satisfies ErrorReply, status);
}
