import './plural-rules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/core/settings/settings';
import { CATALOGUES } from '@/locales/catalogues';
import english from '@/locales/en';

import { groupDigits } from './group-digits';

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

export async function switchLanguage(language: Language): Promise<void> {
  if (i18next.language === language) return;
  i18next.addResourceBundle(language, 'translation', (await CATALOGUES[language]()).default);
  await i18next.changeLanguage(language);
}
