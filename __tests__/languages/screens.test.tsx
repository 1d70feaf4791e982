import { act, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';

import { openApp, pass, tap } from '@/__tests__/helpers/app';
import { sessionAt } from '@/__tests__/helpers/sessions';
import { planOf } from '@/__tests__/plans/plan-log';
import { transact } from '@/db/connection';
import { switchLanguage } from '@/lib/i18n/i18n';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { putPlanRows } from '@/lib/plans/plan-rows';
import { LOCAL_PROFILE_ID } from '@/lib/profiles/active-profile';

const sees = (text) => expect(screen.getByText(text)).toBeVisible();
const usualLocales = getLocales();
afterEach(() => getLocales.mockReturnValue(usualLocales));

async function chooseInSettings(language) {
  await tap('open-settings');
  await tap(`language-${language}`);
  act(() => navigationRef.goBack());
  await pass();
}

test('a language chosen on the first screen is used at once', async () => {
  await openApp({ firstRun: true });
  await tap('language-fi');
  sees('Lämpötila');
  await tap('skip-account');
  sees('Ei vielä kertoja');
  sees('viikkoa putkeen');
});

test('a language chosen in Settings changes words, plurals, dates and decimals', async () => {
  await openApp({ sessions: [sessionAt('2027-01-04T07:00', { waterTemp: 450 })] });
  ['Recent sessions', 'week streak', /^Mon,? 4 Jan, 07:00$/, '4.5 °C'].forEach(sees);
  await chooseInSettings('de');
  ['Letzte Einheiten', 'Woche in Folge', 'Mo., 4. Jan., 07:00', '4,5 °C'].forEach(sees);
  await chooseInSettings('fi');
  ['Viime kerrat', 'viikko putkeen', /^ma 4\.\s?(1\.|tammik\.).* 7\.00$/, '4,5 °C'].forEach(sees);
});

test('the sentences of a plan that is already on screen change too', async () => {
  await openApp({
    now: '2026-03-09T12:00',
    prepare: () => transact((tx) => putPlanRows(tx, LOCAL_PROFILE_ID, [planOf('shower')])),
  });
  sees('0 of 3 days this week');
  await chooseInSettings('de');
  sees('0 von 3 Tagen diese Woche');
  expect(screen.queryByText(/today|week|shower/i)).toBeNull();
});

test.each([
  [['de-AT'], 'Noch keine Einheiten'],
  [['nn-NO'], 'Ingen økter ennå'],
  [['fr-FR', 'es-ES'], 'Aún no hay sesiones'],
  [['fr-FR'], 'No sessions yet'],
])('a phone set to %j starts with “%s”', async (tags, text) => {
  getLocales.mockReturnValue(
    tags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) })),
  );
  await openApp({ firstRun: true });
  await tap('skip-account');
  sees(text);
});

test('the last choice wins over a language that is still loading', async () => {
  await switchLanguage('en');
  await Promise.all([switchLanguage('sv'), switchLanguage('en')]);
  expect(i18next.language).toBe('en');
});
