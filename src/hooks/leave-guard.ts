import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from '@/stores/confirm';

/** Asks before a screen with unsaved changes is left. Call the result after a save, to leave unasked. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (!dirty) return undefined;
    released.current = false;
    if (Platform.OS !== 'web') return undefined;
    function ask(event: BeforeUnloadEvent): void {
      if (!released.current) event.preventDefault();
    }
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return () => {
    released.current = true;
  };
}
