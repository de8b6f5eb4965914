const english = require('./locales/en.json');

const BRAND_COLOR = '#1740E0';
const APPLICATION_ID = 'org.example.bitcoindollarwallet';
const usageText = english.ios;
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config = {
  name: 'Bitcoin Dollar Wallet',
  slug: 'bitcoin-dollar-wallet',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  scheme: ['bitcoindollarwallet', 'bitcoin', 'lightning', 'lnurlp', 'lnurlw'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', es: './locales/es.json' },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey), eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/coins.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    [
      'expo-camera',
      { cameraPermission: usageText.NSCameraUsageDescription, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-contacts', { contactsPermission: usageText.NSContactsUsageDescription }],
    ['expo-image-picker', { photosPermission: usageText.NSPhotoLibraryUsageDescription, microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageText.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/coins.png', color: BRAND_COLOR }],
    // Since Android 12, `allowBackup` does not cover a transfer to another phone. This plugin's backup rules exclude the
    // secure store, and every database and file, from it.
    ['expo-secure-store', { faceIDPermission: usageText.NSFaceIDUsageDescription, configureAndroidBackup: true }],
    ['expo-splash-screen', { image: './assets/coins.png', imageWidth: 260, backgroundColor: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

// Expo CLI sets NODE_ENV to production for a release bundle, but only after it has loaded this file, so the check is in
// the function. `export:embed` keeps a NODE_ENV that is already set, so every value but development counts as a release.
module.exports = function getAppConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isDevelopment = !process.env.NODE_ENV || process.env.NODE_ENV === 'development';
  if (!isDevelopment && apiUrl && !/^https:\/\//i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must start with https:// in a release build`);
  }
  return config;
};
