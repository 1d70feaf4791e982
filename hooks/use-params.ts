import { useRoute } from '@react-navigation/native';

import type { Routes } from '@/lib/navigation/routes';

/** The screen's params. They may come from a link, so any of them can be missing or wrong. */
export function useParams<Name extends keyof Routes>(): Partial<NonNullable<Routes[Name]>> {
  return useRoute().params ?? {};
}
