import { eq } from 'drizzle-orm';

import type { GroupRequest } from '@/core/groups/group-schema';
import type { Db } from '@/server/db/database';
import { withUsersLocked } from '@/server/db/lock-users';
import { groupMembers, groups } from '@/server/db/schema/groups';
import { meetingPlace } from '@/server/places/meeting-place';

import { requireOrganiser, withGroupLocked, type Seat } from './access';
import { redrawLogo, replaceLogo } from './logos';

/** An id that is already taken changes nothing, so a retry is harmless. */
export async function createGroup(db: Db, seat: Seat, request: GroupRequest): Promise<void> {
  const { name, placeId, logo } = request;
  const webp = typeof logo === 'string' ? await redrawLogo(logo) : null;
  await withUsersLocked(db, [seat.userId], async (tx) => {
    const place = placeId ? await meetingPlace(tx, placeId) : null;
    const [created] = await tx
      .insert(groups)
      .values({ id: seat.groupId, name, place, createdAt: Date.now() })
      .onConflictDoNothing()
      .returning();
    if (!created) return requireOrganiser(tx, seat);
    await tx.insert(groupMembers).values({ ...seat, role: 'owner', joinedAt: created.createdAt });
    await replaceLogo(tx, created.id, webp);
  });
}

export async function editGroup(db: Db, seat: Seat, request: GroupRequest): Promise<void> {
  const { name, placeId, logo } = request;
  const webp = typeof logo === 'string' ? await redrawLogo(logo) : logo;
  await withGroupLocked(db, seat, async (tx, group) => {
    await requireOrganiser(tx, seat);
    const place = placeId ? await meetingPlace(tx, placeId, group.place) : null;
    await tx.update(groups).set({ name, place }).where(eq(groups.id, group.id));
    if (webp !== undefined) await replaceLogo(tx, group.id, webp);
  });
}
