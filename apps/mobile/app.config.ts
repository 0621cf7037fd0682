import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.cyclingweathergear';
const DEEP_GREEN = '#14403E';

const config: ExpoConfig = {
  name: 'Cycling Weather Gear',
  slug: 'cycling-weather-gear',
  version: '0.2.0',
  scheme: 'cyclingweathergear',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, infoPlist: { NSLocationDefaultAccuracyReduced: true } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: DEEP_GREEN },
    permissions: ['android.permission.ACCESS_COARSE_LOCATION'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: DEEP_GREEN },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your rough location finds where you join a route. It stays on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The module links Core Motion, and the App Store refuses that without a purpose.
        motionUsagePermission: 'This app does not read your motion or fitness activity.',
      },
    ],
  ],
  experiments: { typedRoutes: true, baseUrl: process.env.WEB_BASE_URL },
};

/** A function, since Expo loads this file before it sets the mode and reads `.env`. */
export default function checkedConfig(): ExpoConfig {
  const server = process.env.EXPO_PUBLIC_API_URL ?? '';
  // The web build calls the server that serves it. A released phone app has nothing to fall back on.
  const phoneRelease = process.env.NODE_ENV === 'production' && !process.env.WEB_BASE_URL;
  if (phoneRelease && !/^https:\/\/[^\s/]/.test(server)) {
    throw new Error(
      'A release build needs EXPO_PUBLIC_API_URL, the https:// address of its server.',
    );
  }
  return config;
}
