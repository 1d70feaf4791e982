import { refusal } from '@/server/http/errors';

export function requireFuture(instant: number, field: string): void {
  if (instant > Date.now()) return;
  throw refusal('invalid_request', { field, messageKey: 'events.errors.past' });
}
