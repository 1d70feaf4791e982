function configWith(settings) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...process.env, ...settings });
  return require('@/app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test('the id and build number reach both apps and the widget extension', () => {
  const config = configWith({ APP_ID: 'org.example.dip', BUILD_NUMBER: '12' });
  expect(config.ios).toMatchObject({ bundleIdentifier: 'org.example.dip', buildNumber: '12' });
  expect(config.android).toMatchObject({ package: 'org.example.dip', versionCode: 12 });
  expect(config.plugins.find(([name]) => name === 'expo-widgets')[1]).toMatchObject({
    bundleIdentifier: 'org.example.dip.widgets',
    groupIdentifier: 'group.org.example.dip',
  });
});

test('the app is told its link domain, and whether it has a maps key', () => {
  const set = configWith({ LINK_DOMAIN: 'rime.example.com', GOOGLE_MAPS_API_KEY: 'key' });
  expect(set.extra).toEqual({ linkDomain: 'rime.example.com', hasMapsKey: true });
  const unset = configWith({ LINK_DOMAIN: '', GOOGLE_MAPS_API_KEY: '' });
  expect(unset.extra).toEqual({ hasMapsKey: false });
});

test.each([
  ['APP_ID', 'rime'],
  ['APP_ID', 'com.my-club.rime'],
  ['BUILD_NUMBER', '1.2'],
  ['BUILD_NUMBER', '0'],
  ['LINK_DOMAIN', 'https://rime.example.com'],
  ['LINK_DOMAIN', 'rime.example.com/app'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => configWith({ [name]: value })).toThrow(new RegExp(`^${name} .*"${value}"`));
});
