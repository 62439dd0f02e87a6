import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';
// A `jest.mock` factory may only reference outer variables whose names start with "mock".
import {
  device as mockDevice,
  getPermission as mockGetPermission,
  requestPermission as mockRequestPermission,
} from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Reanimated's own mock loads its 300 modules in each test file. This one covers what the board's drag preview uses.
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  default: { View: require('react-native').View },
  makeMutable: (value) => ({ get: () => value, set: jest.fn() }),
  useAnimatedStyle: (getStyle) => getStyle(),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: () => mockRequestPermission('calendar'),
}));

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));

const mockPickAsset = async () =>
  mockDevice.pickedAsset
    ? { canceled: false, assets: [mockDevice.pickedAsset] }
    : { canceled: true, assets: null };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: mockPickAsset }));

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(mockPickAsset),
  launchImageLibraryAsync: mockPickAsset,
  requestCameraPermissionsAsync: () => mockRequestPermission('camera'),
}));

// Saving an image returns its source file unchanged.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri) {
      const image = { width: 800, height: 600, saveAsync: async () => ({ uri }), release: jest.fn() };
      return { renderAsync: async () => image, release: jest.fn() };
    },
  },
}));

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: async () => ({ coords: { latitude: 41.15, longitude: -8.61 } }),
  getForegroundPermissionsAsync: () => mockGetPermission('location'),
  requestForegroundPermissionsAsync: () => mockRequestPermission('location'),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  useLastNotificationResponse: () =>
    mockDevice.tappedNotification && { notification: { request: mockDevice.tappedNotification } },
  clearLastNotificationResponse: () => (mockDevice.tappedNotification = null),
  getPermissionsAsync: () => mockGetPermission('notifications'),
  requestPermissionsAsync: () => mockRequestPermission('notifications'),
  getAllScheduledNotificationsAsync: async () => [...mockDevice.scheduledNotifications.values()],
  cancelScheduledNotificationAsync: async (identifier) =>
    mockDevice.scheduledNotifications.delete(identifier),
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockDevice.scheduledNotifications.set(request.identifier, request),
  ),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.secureStore.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.secureStore.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.secureStore.delete(key),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

// `setup.ts` registers the styles instead.
jest.mock('../../../global.css', () => ({}));
