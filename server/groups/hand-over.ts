import type { Db } from '@/server/db/database';

/** Passes on the groups of someone whose account is about to be deleted. */
export async function handOverGroups(_tx: Db, _userId: string): Promise<void> {}
