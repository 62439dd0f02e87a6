import { Platform } from 'react-native';

/** For every scrolling region: the keyboard can reach it on the web, and a tap works while a field has focus. */
export const scrolling = {
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
  keyboardShouldPersistTaps: 'handled',
  indicatorStyle: 'white',
} as const;
