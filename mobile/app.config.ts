import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Gift Discovery',
  slug: 'gift-discovery',
  version: '1.0.0',
  scheme: 'giftdiscovery',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default config;
