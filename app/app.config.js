const NAVY = '#003F75';

// A firm builds under its own identifier.
const identifier = process.env.BMF_APP_ID || 'com.example.buildingmaintenancefield';
const buildNumber = Number(process.env.BMF_BUILD_NUMBER || 1);
// A development build loads its JavaScript from Metro, over plain HTTP on the local network.
const isDevelopment = process.env.BMF_DEVELOPMENT === '1';

// Expo's template and react-native-blob-util ask for these, and the app uses none.
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
];

export default {
  name: 'Building Maintenance Field',
  slug: 'building-maintenance-field',
  version: '0.1.0',
  scheme: 'bmf',
  orientation: 'default',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: identifier,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
  },
  android: {
    package: identifier,
    versionCode: buildNumber,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    // Site photos stay out of a personal cloud account, and a queue on the one tablet.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
  plugins: [
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          // react-native-pdf and React Native each bring this library.
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
        },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes the before and after photos of each seal.',
        photosPermission: 'Choose a before or after photo that you have already taken.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 240, backgroundColor: NAVY },
    ],
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
};
