import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { preloadAreaLists } from '@/components/shell/AreaList';
import { preloadRemainingRoutes } from '@/lib/route-preload';
import { preloadImageLibrary } from '@/services/photos';

/** Leaves the network and the CPU to the first screen. */
const PRELOAD_DELAY_MS = 2000;

/** Loads the code that the first screen does not need, so that the other screens open without a download. */
export function useBackgroundPreload(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    preloadImageLibrary();
    const timer = setTimeout(() => {
      void preloadAreaLists(queryClient);
      void preloadRemainingRoutes();
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient]);
}
