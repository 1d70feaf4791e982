import type { BillingPlan, Entitlement } from '@/core/api/billing';

import { localBilling } from './local-billing';

/** `price` is worded by the store. It is `null` where nothing is charged. */
export type Offer = { plan: BillingPlan; price: string | null };

/** A purchase that fails or is cancelled rejects, with a message that the Paywall can show. */
export type BillingService = {
  /** Empty where purchases are unavailable. */
  getPlans: () => Promise<Offer[]>;
  purchase: (plan: BillingPlan) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  cancel: () => Promise<Entitlement>;
};

export const billing: BillingService = localBilling;
