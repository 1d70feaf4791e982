import { eq } from 'drizzle-orm';
import { Hono } from 'hono';

import {
  BILLING_PLANS,
  type BillingPlan,
  type Entitlement,
  type PlansReply,
} from '@/core/api/billing';
import { purchaseSchema } from '@/core/api/billing-schema';
import { users } from '@/server/db/schema/users';
import type { ApiContext, Env } from '@/server/http/env';
import { found, refusal } from '@/server/http/errors';
import { readBody } from '@/server/http/input';

async function showEntitlement(c: ApiContext): Promise<Response> {
  const [row] = await c.var.db
    .select({ isPro: users.isPro, plan: users.billingPlan })
    .from(users)
    .where(eq(users.id, c.var.user.id));
  return c.json(found(row) satisfies Entitlement);
}

/** Local billing takes no payment: it grants or ends the subscription at once. */
async function setPlan(c: ApiContext, plan: BillingPlan | null): Promise<Response> {
  if (!c.var.config.LOCAL_BILLING) throw refusal('billing_unavailable');
  await c.var.db
    .update(users)
    .set({ isPro: plan !== null, billingPlan: plan })
    .where(eq(users.id, c.var.user.id));
  return showEntitlement(c);
}

export const billingPlanRoutes = new Hono<Env>().get('/billing/plans', (c) =>
  c.json({ plans: c.var.config.LOCAL_BILLING ? [...BILLING_PLANS] : [] } satisfies PlansReply),
);

export const billingRoutes = new Hono<Env>()
  .get('/billing/entitlement', showEntitlement)
  .post('/billing/restore', showEntitlement)
  .post('/billing/purchase', async (c) => setPlan(c, (await readBody(c, purchaseSchema)).plan))
  .post('/billing/cancel', (c) => setPlan(c, null));
