import type { Context } from 'hono';
import { z } from 'zod';

import type { Refusal } from '@/core/api/errors';

import { refusal } from './errors';

const TRANSLATION_KEY = /^\w+(\.\w+)+$/;

export function firstProblem({ issues: [issue] }: z.ZodError): Omit<Refusal, 'code'> {
  return {
    field: issue?.path.join('.') || undefined,
    messageKey: issue && TRANSLATION_KEY.test(issue.message) ? issue.message : undefined,
  };
}

function validated<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw refusal('invalid_request', firstProblem(result.error));
  return result.data;
}

export async function readBody<Value>(c: Context, schema: z.ZodType<Value>): Promise<Value> {
  const body: unknown = await c.req.json().catch(() => {
    throw refusal('invalid_json');
  });
  return validated(schema, body);
}

export function readQuery<Value>(c: Context, schema: z.ZodType<Value>): Value {
  return validated(schema, c.req.query());
}

const uuid = z.uuid();

/** An id in the path. One that is no UUID names nothing, so it is a 404. */
export function readId(c: Context, name = 'id'): string {
  const result = uuid.safeParse(c.req.param(name));
  if (!result.success) throw refusal('not_found');
  return result.data.toLowerCase();
}
