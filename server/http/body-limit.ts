import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { MAX_BODY_BYTES } from '@/core/api/errors';
import { MAX_GROUP_BODY_BYTES } from '@/core/groups/group';

import { refusal, replyWithError } from './errors';

/** Creating and editing a group, which can carry its logo. */
const TAKES_LOGO = /^\/api\/groups(\/[^/]+)?$/;

const limitTo = (maxSize: number): MiddlewareHandler =>
  bodyLimit({ maxSize, onError: (c) => replyWithError(refusal('body_too_large'), c) });

const [usual, withLogo] = [limitTo(MAX_BODY_BYTES), limitTo(MAX_GROUP_BODY_BYTES)];

export const limitBody: MiddlewareHandler = (c, next) =>
  (TAKES_LOGO.test(c.req.path) ? withLogo : usual)(c, next);
