import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Rime',
  slug: 'rime',
  scheme: 'rime',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
};

export default config;
