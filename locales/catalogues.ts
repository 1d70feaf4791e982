import type { Language } from '@/core/settings/settings';

/** Each language is loaded when it is chosen. */
export const CATALOGUES: Partial<Record<Language, () => Promise<{ default: object }>>> = {
  en: () => import('./en'),
};
