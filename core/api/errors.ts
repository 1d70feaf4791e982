/** The refusals that any route can give, with their HTTP statuses. Features add their own. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_json: 400,
  /** The only 401: the token is missing or unknown, so the app returns to sign-in. */
  unauthorized: 401,
  subscription_required: 402,
  wrong_credentials: 403,
  wrong_password: 403,
  wrong_recovery_code: 403,
  forbidden: 403,
  billing_unavailable: 403,
  not_found: 404,
  handle_taken: 409,
  body_too_large: 413,
  batch_too_large: 413,
  rate_limited: 429,
  server_error: 500,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export type Refusal<Code extends string = string> = {
  code: Code;
  /** With `invalid_request`: the first field at fault, such as `rounds.0.durationSec`. */
  field?: string;
  /** With `invalid_request`: the schema's translation key, where it has one. */
  messageKey?: string;
  /** With `rate_limited`. */
  retryAfterSec?: number;
};

/** The body of every 4xx and 5xx reply. */
export type ErrorReply = { error: Refusal };

export const MAX_BODY_BYTES = 1024 * 1024;
