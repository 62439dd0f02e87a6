import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watch(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(watch, () => Keyboard.isVisible());
}
