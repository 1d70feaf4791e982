import { and, eq, inArray } from 'drizzle-orm';

import { SETTINGS_ID, type RecordData } from '@/core/sync/record';
import type { RecordKind } from '@/core/sync/stamp';
import type { Transaction } from '@/db/connection';
import { profiles } from '@/db/schema/profiles';
import { sessions } from '@/db/schema/sessions';
import { putPlaceRows, readPlaceRows, removePlaceRows } from '@/lib/places/place-rows';
import { putPlanRows, readPlanRows, removePlanRows } from '@/lib/plans/plan-rows';
import { putSessionRows, removeSessionRows, sessionColumns } from '@/lib/sessions/session-rows';

/** Where one kind of record is kept. None of these stamps a change. */
type RecordStore<Data> = {
  /** Finds at least the records with these ids. */
  read: (tx: Transaction, owner: number, ids: string[]) => Promise<Map<string, Data>>;
  put: (tx: Transaction, owner: number, list: Data[]) => Promise<void>;
  remove: (tx: Transaction, owner: number, ids: string[]) => Promise<void>;
};

function byId<Data extends { id: string }>(list: Data[]): Map<string, Data> {
  return new Map(list.map((data) => [data.id, data]));
}

export const RECORD_STORES: { [Kind in RecordKind]: RecordStore<RecordData[Kind]> } = {
  session: {
    read: async (tx, owner, ids) =>
      byId(
        await tx
          .select(sessionColumns)
          .from(sessions)
          .where(and(eq(sessions.profileId, owner), inArray(sessions.id, ids))),
      ),
    put: putSessionRows,
    remove: removeSessionRows,
  },
  plan: {
    read: async (tx, owner) => byId(await readPlanRows(owner, tx)),
    put: putPlanRows,
    remove: removePlanRows,
  },
  place: {
    read: async (tx, owner) => byId(await readPlaceRows(owner, tx)),
    put: putPlaceRows,
    remove: removePlaceRows,
  },
  settings: {
    async read(tx, owner) {
      const rows = await tx.select().from(profiles).where(eq(profiles.id, owner));
      return new Map(rows.map(({ settings }) => [SETTINGS_ID, settings]));
    },
    async put(tx, owner, [settings]) {
      if (settings) await tx.update(profiles).set({ settings }).where(eq(profiles.id, owner));
    },
    // Settings go only with their profile.
    remove: async () => undefined,
  },
};
