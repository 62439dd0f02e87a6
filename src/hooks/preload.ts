import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { preloadAreaLists } from '@/components/shell/AreaList';
import { useParts } from '@/lib/parts';
import { preloadRemainingRoutes } from '@/lib/route-preload';
import { preloadImageLibrary } from '@/services/photos';

/** Reserves the network and the CPU for the first screen. */
const PRELOAD_DELAY_MS = 2000;

export function preloadScreens(queryClient: QueryClient): void {
  void preloadAreaLists(queryClient);
  void preloadRemainingRoutes();
}

/** Loads the code that the first screen does not need, so that the other screens open without a download. */
export function useBackgroundPreload(): void {
  const parts = useParts();
  const queryClient = useQueryClient();
  useEffect(() => {
    preloadImageLibrary();
    const timer = setTimeout(() => parts.preloadScreens?.(queryClient), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [parts, queryClient]);
}
