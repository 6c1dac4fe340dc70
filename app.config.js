const { version } = require('./package.json');

const BRAND_COLOR = '#7C3AED';
const APPLICATION_ID = 'app.plankline';

// Release is the default. A debug build opts in to the network access that Metro needs.
const isDebugBuild = process.env.PLANKLINE_BUILD === 'debug';

const ALWAYS_BLOCKED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Added by the push library that expo-notifications depends on.
  'com.google.android.c2dm.permission.RECEIVE',
];
const DEBUG_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Plankline',
  slug: 'plankline',
  scheme: 'plankline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [...ALWAYS_BLOCKED_PERMISSIONS, ...(isDebugBuild ? [] : DEBUG_PERMISSIONS)],
  },
  plugins: [
    // Plugins modify a file in reverse order, so this one must precede expo-notifications.
    './plugins/with-no-push-entitlement',
    './plugins/with-no-ios-database-backup',
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'sr-Latn'] }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    '@react-native-community/datetimepicker',
  ],
};
