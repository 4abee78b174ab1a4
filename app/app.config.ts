import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Smart Light Timer',
  slug: 'smart-light-timer',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
