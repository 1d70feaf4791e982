import type { MiddlewareHandler } from 'hono';

/** One line a request. It has no query, header or body, which can hold secrets and positions. */
export function requestLog(write: (line: string) => void): MiddlewareHandler {
  return async (c, next) => {
    const start = performance.now();
    await next();
    const ms = Math.round(performance.now() - start);
    const { pathname } = new URL(c.req.url);
    write(`${new Date().toISOString()} ${c.req.method} ${pathname} ${c.res.status} ${ms}ms`);
  };
}
