import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}

/** Renders the component when the app returns from the background, so that `today()` and relative times are current. */
export function useRenderOnForeground(): void {
  useIsForeground();
}
