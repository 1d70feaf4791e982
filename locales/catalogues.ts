import type { Language } from '@/core/settings/settings';

import type english from './en';

/** Each language is loaded when it is chosen. One that lacks a key of the English does not compile. */
export const CATALOGUES: Record<Language, () => Promise<{ default: typeof english }>> = {
  en: () => import('./en'),
  nb: () => import('./nb'),
  sv: () => import('./sv'),
  da: () => import('./da'),
  fi: () => import('./fi'),
  de: () => import('./de'),
  es: () => import('./es'),
};
