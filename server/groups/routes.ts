import { Hono } from 'hono';

import type { Env } from '@/server/http/env';

export const groupRoutes = new Hono<Env>();
