import './plural-rules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/core/settings/settings';
import { CATALOGUES } from '@/locales/catalogues';
import english from '@/locales/en.json';

import { groupDigits } from './group-digits';
import { declarePageLanguage } from './page-language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next
  .use(initReactI18next)
  .use(groupDigits)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // React and the notification APIs show text as text.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

/** For text outside components, such as notifications. Components call `useTranslation`. */
export const t = i18next.t;

let lastAskedFor: Language = 'en';

export async function switchLanguage(language: Language): Promise<void> {
  lastAskedFor = language;
  if (i18next.language === language) return;
  i18next.addResourceBundle(language, 'translation', (await CATALOGUES[language]()).default);
  // Another language may have been chosen while this one loaded.
  if (language !== lastAskedFor) return;
  await i18next.changeLanguage(language);
  declarePageLanguage(language);
}

/** For text that has been handed to the system, which keeps it as it was written. */
export function onLanguageChange(listener: () => void): () => void {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}
