import 'tsx/cjs';

import appConfig from '@whozit/mobile/app.config';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  ...appConfig,
  name: 'Whozit Dev',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: appConfig.icon },
  // The routes are outside this project, which the route type generator does not support.
  experiments: {},
};

export default config;
