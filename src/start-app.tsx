// First, so that Fast Refresh works on the web.
import '@expo/metro-runtime';
// Before any module that defines a schema.
import '@/lib/zod-config';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { PartsProvider, type AppParts } from '@/lib/parts';
import { routeContext } from '@/lib/route-context';

export function startApp(parts: AppParts): void {
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactElement {
    return (
      <PartsProvider parts={parts}>
        <ExpoRoot context={routeContext} />
      </PartsProvider>
    );
  });
}
