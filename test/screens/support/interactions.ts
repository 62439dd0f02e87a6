import { jest } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Modal } from 'react-native';
import { device } from './device';

/** React renders only when `act` returns, so each dependent request or redirect needs a round of its own. */
const FLUSH_ROUND_COUNT = 10;
const FLUSH_ROUND_MS = 50;

/** Advances the fake timers until pending requests, debounces and renders are complete. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_ROUND_MS));
  }
}

export async function runAndFlush(action) {
  await act(async () => action());
  await flushUpdates();
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runAndFlush(() => fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return runAndFlush(() => fireEvent.changeText(input, text));
}

/** Android sends the back button to the topmost modal if there is one, and otherwise to `BackHandler`. */
export function pressAndroidBack() {
  const topModal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return runAndFlush(() =>
    topModal ? topModal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

export function swipeFromLeftEdge(element) {
  fireEvent(element, 'touchStart', { nativeEvent: { pageX: 5, pageY: 400 } });
  return runAndFlush(() => fireEvent(element, 'touchEnd', { nativeEvent: { pageX: 200, pageY: 420 } }));
}

export function setOnline(isOnline) {
  device.isOnline = isOnline;
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  return runAndFlush(() => listener({ isConnected: isOnline }));
}

export const setAppState = (state) => runAndFlush(() => device.events.emit('change', state));

export const openLink = (url) => runAndFlush(() => device.events.emit('url', { url }));

export function setWindowDimensions(changes) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...changes } });
}
