import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from '@/stores/confirm';

async function askThen(released: RefObject<boolean>, leave: () => void): Promise<void> {
  released.current ||= await confirmDiscard();
  if (released.current) leave();
}

/** The router hears nothing of a reload, and hears of the browser's back button too late. */
function guardBrowser(released: RefObject<boolean>): () => void {
  const listening = new AbortController();
  const { signal } = listening;

  function onUnload(event: BeforeUnloadEvent): void {
    if (!released.current) event.preventDefault();
  }

  function onNavigate(event: NavigateEvent): void {
    if (released.current || event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    void askThen(released, () => window.navigation.traverseTo(event.destination.key));
  }

  window.addEventListener('beforeunload', onUnload, { signal });
  if ('navigation' in window) window.navigation.addEventListener('navigate', onNavigate, { signal });
  return () => listening.abort();
}

/** Asks before a screen with unsaved changes is left. Call the result after a save, to leave unasked. */
export function useLeaveGuard(dirty: boolean): () => void {
  // The screen's own `dispatch` sets `source` to its route key, which makes a parent stack ignore a REPLACE action.
  const navigation = useNavigationContainerRef();
  const released = useRef(false);

  usePreventRemove(dirty, ({ data }) => void askThen(released, () => navigation.dispatch(data.action)));

  useEffect(() => {
    if (!dirty) return undefined;
    released.current = false;
    return Platform.OS === 'web' ? guardBrowser(released) : undefined;
  }, [dirty]);

  return () => {
    released.current = true;
  };
}
