import type { Language } from '@/core/settings/settings';

import type english from './en.json';

/** Each language is loaded when it is chosen. One that lacks a key of the English does not compile. */
export const CATALOGUES: Record<Language, () => Promise<{ default: typeof english }>> = {
  en: () => import('./en.json'),
  nb: () => import('./nb.json'),
  sv: () => import('./sv.json'),
  da: () => import('./da.json'),
  fi: () => import('./fi.json'),
  de: () => import('./de.json'),
  es: () => import('./es.json'),
};
