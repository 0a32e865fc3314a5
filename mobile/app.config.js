const BRAND_COLOR = '#b84a08'

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Yange',
  slug: 'yange',
  version: '1.0.0',
  scheme: 'yange',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'ug.yange.app',
    supportsTablet: false,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'ug.yange.app',
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Yange uses the camera to photograph your ID or a vehicle you list.',
        photosPermission: 'Yange uses only the photos you choose, of your ID or of a vehicle.',
        microphonePermission: false,
      },
    ],
  ],
}
