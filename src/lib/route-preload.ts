import { useSession } from '@/stores/session';
import { routeContext } from './route-context';
import { isRouteAtPath } from './route-paths';

// Expo Router suspends on a route whose chunk is not loaded, and React then shows the fallback for 300 ms or more.

/** Its chunk contains Reanimated and is larger than all the other routes together. */
const BOARD_ROUTE = './(app)/board/[jobId].tsx';

/** Never rejects: after a failure the router requests the chunk again when it renders the route. */
async function loadRoute(routeKey: string): Promise<void> {
  await routeContext<Promise<unknown>>(routeKey).catch(() => undefined);
}

/** Once there is a session, loads the first route that it opens, in parallel with the shell's first render. */
export function preloadInitialRoute(): void {
  // The session is restored asynchronously, so the listener also runs for a stored session.
  const unsubscribe = useSession.subscribe(({ session, destination }) => {
    if (!session) return;
    unsubscribe();
    const { pathname } = location.pathname === '/sign-in' ? new URL(destination, location.origin) : location;
    for (const routeKey of routeContext.keys()) {
      if (isRouteAtPath(routeKey, pathname)) void loadRoute(routeKey);
    }
  });
}

export async function preloadRemainingRoutes(): Promise<void> {
  for (const routeKey of routeContext.keys()) {
    if (routeKey !== BOARD_ROUTE) await loadRoute(routeKey);
  }
}
