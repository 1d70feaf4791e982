export const BILLING_PLANS = ['monthly', 'yearly'] as const;
export type BillingPlan = (typeof BILLING_PLANS)[number];

/** `GET /billing/plans`, which needs no token. Empty where purchases are unavailable. */
export type PlansReply = { plans: BillingPlan[] };

/**
 * The reply of `GET /billing/entitlement`, `POST /billing/purchase`, `POST /billing/restore` and
 * `POST /billing/cancel`.
 */
export type Entitlement = { isPro: boolean; plan: BillingPlan | null };
