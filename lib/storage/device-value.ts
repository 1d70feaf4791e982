import { eq } from 'drizzle-orm';
import { create, useStore } from 'zustand';

import { db, transact, type Transaction } from '@/db/connection';
import { deviceValues } from '@/db/schema/device-values';
import { upsert } from '@/db/upsert';

/** A small value kept on this phone alone, readable at once and saved before it changes. */
export type DeviceValue<Value> = {
  get: () => Value;
  /** The value as a React hook. */
  use: () => Value;
  /** `alongside` runs in the same transaction, so both are saved or neither is. */
  set: (value: Value, alongside?: (tx: Transaction) => Promise<void>) => Promise<void>;
  subscribe: (listener: (value: Value, previous: Value) => void) => () => void;
};

const saved = create<Record<string, unknown>>(() => ({}));

export async function loadDeviceValues(): Promise<void> {
  const rows = await db.select().from(deviceValues);
  saved.setState(Object.fromEntries(rows.map(({ key, value }) => [key, value])), true);
}

/** Setting `null` removes the row, after which the value reads as `fallback` again. */
export function deviceValue<Value>(key: string, fallback: Value): DeviceValue<Value> {
  const pick = (values: Record<string, unknown>): Value => (values[key] ?? fallback) as Value;
  return {
    get: () => pick(saved.getState()),
    use: function useDeviceValue() {
      return useStore(saved, pick);
    },
    async set(value, alongside) {
      await transact(async (tx) => {
        if (value === null) await tx.delete(deviceValues).where(eq(deviceValues.key, key));
        else await upsert(tx, deviceValues, [deviceValues.key], [{ key, value }]);
        await alongside?.(tx);
      });
      saved.setState({ [key]: value });
    },
    subscribe: (listener) =>
      saved.subscribe((next, previous) => {
        if (pick(next) !== pick(previous)) listener(pick(next), pick(previous));
      }),
  };
}
