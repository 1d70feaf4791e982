import type { Language } from '@/core/settings/settings';

/** Each language is loaded when it is chosen. */
export const CATALOGUES: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('./en'),
  nb: () => import('./nb'),
  sv: () => import('./sv'),
  da: () => import('./da'),
  fi: () => import('./fi'),
  de: () => import('./de'),
  es: () => import('./es'),
};
