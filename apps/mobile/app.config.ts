import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.cyclingweathergear';
const DEEP_GREEN = '#14403E';

const config: ExpoConfig = {
  name: 'Cycling Weather Gear',
  slug: 'cycling-weather-gear',
  version: '0.1.0',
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
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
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
        motionUsagePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true, baseUrl: process.env.WEB_BASE_URL },
};

export default config;
