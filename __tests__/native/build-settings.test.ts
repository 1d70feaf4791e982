function configWith(settings) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...process.env, ...settings });
  return require('@/app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test('the id and build number reach both apps and the Live Activity extension', () => {
  const config = configWith({ APP_ID: 'org.example.dip', BUILD_NUMBER: '12' });
  expect(config.ios).toMatchObject({ bundleIdentifier: 'org.example.dip', buildNumber: '12' });
  expect(config.android).toMatchObject({ package: 'org.example.dip', versionCode: 12 });
  expect(config.plugins.find(([name]) => name === 'expo-widgets')[1]).toMatchObject({
    bundleIdentifier: 'org.example.dip.widgets',
    groupIdentifier: 'group.org.example.dip',
  });
});

test.each([
  ['APP_ID', 'rime'],
  ['APP_ID', 'com.my-club.rime'],
  ['BUILD_NUMBER', '1.2'],
  ['BUILD_NUMBER', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => configWith({ [name]: value })).toThrow(new RegExp(`^${name} .*"${value}"`));
});
