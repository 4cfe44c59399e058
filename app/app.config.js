const NAVY = '#003F75';

// A firm builds under its own identifier.
const identifier = process.env.BMF_APP_ID || 'com.example.buildingmaintenancefield';
const buildNumber = Number(process.env.BMF_BUILD_NUMBER || 1);

export default {
  name: 'Building Maintenance Field',
  slug: 'building-maintenance-field',
  version: '0.1.0',
  scheme: 'bmf',
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: identifier, buildNumber: String(buildNumber), supportsTablet: true },
  android: {
    package: identifier,
    versionCode: buildNumber,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
};
