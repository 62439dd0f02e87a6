import type { ExpoConfig } from 'expo/config';

const page = '#09090b';

/** `root` leads from the Expo project that uses this config to the repository's root. */
export function describeApp(root: string): ExpoConfig {
  const asset = (name: string): string => `${root}/assets/${name}.png`;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_KEY;
  return {
    name: 'Shoal',
    slug: 'shoal',
    scheme: 'shoal',
    version: '1.0.0',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'dark',
    backgroundColor: page,
    icon: asset('icon'),
    ios: {
      bundleIdentifier: 'app.shoal.mobile',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: 'app.shoal.mobile',
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon'),
        monochromeImage: asset('adaptive-icon'),
        backgroundColor: '#7B2CBF',
      },
      blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
    },
    web: { bundler: 'metro', output: 'single', favicon: asset('favicon'), themeColor: page },
    extra: { serverUrl: process.env.PUBLIC_URL, hasMapsKey: !!androidGoogleMapsApiKey },
    plugins: [
      ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
      ['expo-splash-screen', { image: asset('splash'), imageWidth: 120, backgroundColor: page }],
      ['expo-notifications', { icon: asset('notification-icon'), color: '#9D4EDD' }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Shoal uses the camera to photograph your receipts.',
          photosPermission: 'Shoal opens your photos so that you can attach a receipt or a picture.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Shoal uses your location to find pools and events near you.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission: 'Shoal adds the events that you choose to your calendar.',
          remindersPermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey }],
      'expo-font',
      'expo-localization',
      '@react-native-community/datetimepicker',
    ],
  };
}

export default describeApp('.');
