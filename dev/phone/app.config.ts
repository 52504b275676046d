import type { ExpoConfig } from 'expo/config';

/** A development build reads `extra` from the manifest of the project that serves its JavaScript. */
const config: ExpoConfig = {
  name: 'Bankstick',
  slug: 'bankstick',
  scheme: 'bankstick',
  platforms: ['ios', 'android'],
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY) },
};

export default config;
