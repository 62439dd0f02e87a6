import { isStaff } from '@shoal/core/rules/access';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CacheProvider } from '@/components/accounts/CacheProvider';
import { RootFrame } from '@/components/shell/RootFrame';
import { RouteContainer } from '@/components/ui/RouteContainer';
import { useAreFontsReady } from '@/hooks/fonts';
import { RealtimeProvider } from '@/hooks/realtime';
import { useSession } from '@/stores/session';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function RootLayout(): ReactElement | null {
  const restored = useSession((state) => state.restored);
  const user = useSession(({ session }) => session?.user);
  // Called before the early return, so that the fonts load in parallel with the session and the cache.
  const areFontsReady = useAreFontsReady();
  if (!restored) return null;
  return (
    <CacheProvider userId={user?.id}>
      <RealtimeProvider>
        {areFontsReady && (
          <RootFrame side={isStaff(user?.role) ? 'staff' : 'talent'}>
            <Stack
              screenOptions={{ headerShown: false }}
              screenLayout={({ children }) => <RouteContainer>{children}</RouteContainer>}
            >
              <Stack.Screen name="(app)" />
              <Stack.Screen name="(modals)" options={{ animation: 'slide_from_bottom' }} />
            </Stack>
          </RootFrame>
        )}
      </RealtimeProvider>
    </CacheProvider>
  );
}
