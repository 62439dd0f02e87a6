import type { ExpoConfig } from 'expo/config';

const page = '#09090b';

/** Declared by Expo's template or by a library, for features that Shoal does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_CALENDAR',
];

/** The hosts whose links open the app. iOS and Android verify a host only over HTTPS. */
function getLinkHosts(publicUrl: string | undefined): string[] {
  return publicUrl?.startsWith('https://') ? [new URL(publicUrl).hostname] : [];
}

/** `root` leads from the Expo project that uses this config to the repository's root. */
export function describeApp(root: string): ExpoConfig {
  const asset = (name: string): string => `${root}/assets/${name}.png`;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_KEY;
  const linkHosts = getLinkHosts(process.env.PUBLIC_URL);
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
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: 'app.shoal.mobile',
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon'),
        monochromeImage: asset('adaptive-icon'),
        backgroundColor: '#7B2CBF',
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host },
      })),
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
          locationWhenInUsePermission:
            'Shoal uses your location to show events near you, or to set the venue of an event that you create.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission: 'Shoal adds the events that you choose to your calendar.',
          // From iOS 17 the system's event form needs no permission, so neither of that version's keys is declared.
          writeOnlyAccess: true,
          writeOnlyCalendarPermission: false,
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
