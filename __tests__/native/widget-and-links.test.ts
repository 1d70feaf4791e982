import { LANGUAGES } from '@/core/settings/settings';
import { device as english } from '@/locales/en.json';

import { generatedProject } from './native-project';

const RES = 'android/app/src/main/res';
const ADDED = { system: { widgetName: "L'été & co", location: 'Près de "vous"' } };

const project = generatedProject(
  { LINK_DOMAIN: 'rime.example.com', GOOGLE_MAPS_API_KEY: 'maps-key' },
  { 'locales/fr.json': JSON.stringify({ device: ADDED }) },
);
const application = async () => (await project.manifest()).manifest.application[0];
const iosStrings = (language, file) =>
  project.text(`ios/Rime/Supporting/${language}.lproj/${file}.strings`);

test('iOS claims the link domain', () => {
  expect(project.plist('ios/Rime/Rime.entitlements')).toMatchObject({
    'com.apple.developer.associated-domains': ['applinks:rime.example.com'],
  });
});

test('Android claims the shared pages of the link domain, verified', async () => {
  const filters = (await application()).activity[0]['intent-filter'];
  const [{ data }] = filters.filter(({ $ }) => $?.['android:autoVerify'] === 'true');
  expect(
    data.map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`),
  ).toEqual(
    ['challenges/', 'events/', 'friends', 'groups/'].map(
      (path) => `https://rime.example.com/${path}`,
    ),
  );
});

test('Android gets the maps key', async () => {
  expect((await application())['meta-data'].map(({ $ }) => $)).toContainEqual({
    'android:name': 'com.google.android.geo.API_KEY',
    'android:value': 'maps-key',
  });
});

test("the iOS widget is in the extension, with each language's names", () => {
  expect(project.text('ios/ExpoWidgetsTarget/index.swift')).toContain('Week()');
  expect(project.text('ios/ExpoWidgetsTarget/Week.swift')).toContain(
    `.configurationDisplayName("${english.system.widgetName}")`,
  );
  expect(project.iosResources('ExpoWidgetsTarget')).toEqual(
    [...LANGUAGES, 'fr'].map(() => 'Localizable.strings'),
  );
});

test('the Android widget has a default name, and is woken every half hour', async () => {
  expect((await application()).receiver.map(({ $ }) => $)).toContainEqual(
    expect.objectContaining({
      'android:name': '.widget.Week',
      'android:label': '@string/widget_name',
    }),
  );
  const defaults = project.text(`${RES}/values/strings.xml`);
  expect(defaults).toContain(`"widget_name">${english.system.widgetName}<`);
  expect(defaults).toContain(`"widget_description">${english.system.widgetDescription}<`);
  expect(defaults).toContain('>@string/widget_description<');
  expect(project.text(`${RES}/xml/widgetprovider_week.xml`)).toContain('Millis="1800000"');
});

test.each(LANGUAGES)('the system texts are there in %s', (language) => {
  const { system } = require(`@/locales/${language}.json`).device;
  for (const key of ['location', 'photos', 'healthWrite', 'healthRead']) {
    expect(iosStrings(language, 'InfoPlist')).toContain(system[key]);
  }
  expect(iosStrings(language, 'Localizable')).toContain(
    `"${english.system.widgetName}" = "${system.widgetName}";`,
  );
  const android = project.text(`${RES}/values-b+${language}/strings.xml`);
  expect(android).toContain(system.widgetName);
  expect(android).toContain(system.widgetDescription);
});

test('a new language needs only its folder, and its punctuation is escaped', () => {
  expect(iosStrings('fr', 'InfoPlist')).toContain('"Près de \\"vous\\""');
  expect(iosStrings('fr', 'InfoPlist')).toContain(english.system.healthWrite);
  expect(project.text(`${RES}/values-b+fr/strings.xml`)).toContain("L\\'été &amp; co");
});
