import type { Entitlement } from '@/core/api/billing';
import { useProfile } from '@/lib/profiles/active-profile';
import { updateProfile } from '@/lib/profiles/update-profile';

/** Runs one of the billing service's calls, and keeps its answer for `isPro`. */
export async function keepEntitlement(ask: () => Promise<Entitlement>): Promise<Entitlement> {
  const { id, user } = useProfile.getState();
  const entitlement = await ask();
  const { isPro } = entitlement;
  if (user && user.isPro !== isPro) await updateProfile(id, { user: { ...user, isPro } });
  return entitlement;
}
