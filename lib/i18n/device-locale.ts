import { getLocales } from 'expo-localization';

import { LANGUAGES, type Settings } from '@/core/settings/settings';

/** Codes under which a phone may report Norwegian. */
const NORWEGIAN = ['no', 'nn'];

/** The language and units that the phone's own settings suggest. */
export function deviceLocale(): Pick<Settings, 'locale' | 'units'> {
  const preferred = getLocales();
  const locale = preferred
    .map(({ languageCode }) => (NORWEGIAN.includes(languageCode ?? '') ? 'nb' : languageCode))
    .map((code) => LANGUAGES.find((language) => language === code))
    .find(Boolean);
  return {
    locale: locale ?? 'en',
    units: preferred[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  };
}

/** A tag for `Intl`: the phone's own region when it speaks this language, as in `en-GB`. */
export function localeTagFor(language: string): string {
  return (
    getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language
  );
}
