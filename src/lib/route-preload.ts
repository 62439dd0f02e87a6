import { useEffect, useState } from 'react';
import { useSession } from '@/stores/session';
import { routeContext } from './route-context';

// Expo Router suspends on a route whose chunk is not loaded, and React then keeps the screen blank for 300 ms or more.

const BACKGROUND_PRELOAD_DELAY_MS = 2000;

/** Its chunk contains Reanimated and is larger than all the other routes together. */
const BOARD_ROUTE = './(app)/board/[jobId].tsx';

/** Never rejects: after a failure the router requests the chunk again when it renders the route. */
async function loadRoute(routeKey: string): Promise<void> {
  await routeContext<Promise<unknown>>(routeKey).catch(() => undefined);
}

async function loadRemainingRoutes(): Promise<void> {
  for (const routeKey of routeContext.keys()) {
    if (routeKey !== BOARD_ROUTE) await loadRoute(routeKey);
  }
}

export function useIsRootLayoutLoaded(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    void loadRoute('./_layout.tsx').then(() => setIsLoaded(true));
  }, []);
  return isLoaded;
}

/** Loads the sign-in screen while signed out. Once signed in, loads Home at once and the other routes after a delay. */
export function preloadRoutes(): void {
  // The session is restored asynchronously, so the listener also runs for the initial state.
  const unsubscribe = useSession.subscribe(({ session }) => {
    if (!session) return void loadRoute('./(auth)/sign-in.tsx');
    unsubscribe();
    void loadRoute('./(app)/index.tsx');
    setTimeout(() => void loadRemainingRoutes(), BACKGROUND_PRELOAD_DELAY_MS);
  });
}
