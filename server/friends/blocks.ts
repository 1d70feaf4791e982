import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { blocks } from '@/server/db/schema/friends';

/** A column of user ids, or one id. */
type Someone = SQLWrapper | string;

export function hasBlocked(blocker: Someone, other: Someone): SQL<boolean> {
  return sql`exists (select 1 from ${blocks} b where b.user_id = ${blocker} and b.other_id = ${other})`;
}

/** Whether either has blocked the other. Put `not(…)` of it in the `where` of a list of people. */
export function blockedBetween(one: Someone, other: Someone): SQL<boolean> {
  return sql`(${hasBlocked(one, other)} or ${hasBlocked(other, one)})`;
}
