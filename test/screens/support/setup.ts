import { format } from 'node:util';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { useQuestion } from '@/stores/confirm';
import { clearCodeRequest } from '@/stores/code-request';
import { useSession } from '@/stores/session';
import { useToasts } from '@/stores/toast';
import { device, resetDevice } from './device';

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

let consoleMessages: string[] = [];

// NativeWind reports its warnings with `console.log`.
for (const level of ['error', 'warn', 'log'] as const) {
  jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(format(...values)));
}

function subscribeToDevice(eventName, listener) {
  const emitter = device.events.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

jest.mocked(AppState.addEventListener).mockImplementation(subscribeToDevice);
// The router's testing library has replaced expo-linking with a mock that never emits.
jest.spyOn(require('expo-linking'), 'addEventListener').mockImplementation(subscribeToDevice);

beforeEach(async () => {
  jest.useFakeTimers();
  consoleMessages = [];
  useQuestion.setState({ open: null });
  useToasts.setState({ shown: [] });
  useSession.setState({ session: null, destination: '/', isExpired: false });
  clearCodeRequest();
  await AsyncStorage.clear();
  resetDevice();
  setupAllComponents();
  registerCSS(process.env.NATIVE_CSS, { inlineRem: 16 });
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
