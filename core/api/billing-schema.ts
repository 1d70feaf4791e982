import { z } from 'zod';

import { BILLING_PLANS } from './billing';

export const purchaseSchema = z.object({ plan: z.enum(BILLING_PLANS) });
