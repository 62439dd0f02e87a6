import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

// A list and its detail are on show together: the later one names the page until it goes.
const claims = new Set<{ title: string }>();

function showLatest(): void {
  const latest = [...claims].at(-1);
  document.title = latest ? `${latest.title} · Shoal` : 'Shoal';
}

export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return undefined;
      const claim = { title };
      claims.add(claim);
      showLatest();
      return () => {
        claims.delete(claim);
        showLatest();
      };
    }, [title]),
  );
}
