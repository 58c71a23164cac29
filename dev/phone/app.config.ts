import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'Neeljyot (dev)',
  slug: 'neeljyot',
  scheme: 'neeljyot',
  platforms: ['android', 'ios'],
  experiments: { reactCompiler: true },
});
