import type { ExpoConfig } from 'expo/config';

import systemStrings from './src/i18n/systemStrings.json';

const BACKGROUND_COLOUR = '#0A1214';
const ACCENT_COLOUR = '#DCCBA0';

// docs/device.md describes these build settings.
const applicationId = process.env.APPLICATION_ID || 'app.bankstick';
const appleTeamId = process.env.APPLE_TEAM_ID;
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Bankstick',
  slug: 'bankstick',
  scheme: 'bankstick',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOUR,
  primaryColor: ACCENT_COLOUR,
  icon: './assets/images/icon.png',
  experiments: { typedRoutes: true },
  locales: Object.fromEntries(
    Object.entries(systemStrings).map(([locale, strings]) => [
      locale,
      { ios: strings.permissionPrompts },
    ]),
  ),
  // Android crashes when a map mounts without a key, so the app reads this first.
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  ios: {
    bundleIdentifier: applicationId,
    appleTeamId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...systemStrings.en.permissionPrompts, CFBundleAllowMixedLocalizations: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOUR,
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ],
    // The project template and our libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order: these two edit what expo-notifications and expo-widgets generate.
    './plugins/withoutPushEntitlement.ts',
    './plugins/withWidgetGalleryStrings.ts',
    'expo-router',
    'expo-sqlite',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOUR,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(systemStrings) }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: ACCENT_COLOUR,
        sounds: ['./assets/sounds/bite_alarm.wav'],
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${applicationId}.widgets`,
        groupIdentifier: `group.${applicationId}`,
        widgets: [
          {
            name: 'RodTimersWidget',
            ...systemStrings.en.widgetGallery,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'] },
          },
        ],
      },
    ],
    '@bacons/apple-targets',
  ],
};

export default config;
