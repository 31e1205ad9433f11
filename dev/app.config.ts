import { getConfig, type ExpoConfig } from 'expo/config';
import { join } from 'node:path';

const { name, slug, version, scheme, backgroundColor, userInterfaceStyle } = getConfig(
  join(__dirname, '..'),
  { skipPlugins: true },
).exp;

// Native projects are built from the root, so this needs only what the running app reads.
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  backgroundColor,
  userInterfaceStyle,
  web: { output: 'single', favicon: '../client/assets/images/favicon.png' },
};

export default config;
