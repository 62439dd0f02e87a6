// First, so that Fast Refresh works on the web.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { PartsProvider, type AppParts } from '@/lib/parts';

// Expo makes the mode lazy where the config asks for async routes, which splits the web build by route.
const routes = require.context(
  '../app',
  true,
  /\.tsx$/,
  process.env.EXPO_ROUTER_IMPORT_MODE as 'sync' | 'lazy',
);

export function startApp(parts: AppParts): void {
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactElement {
    return (
      <PartsProvider parts={parts}>
        <ExpoRoot context={routes} />
      </PartsProvider>
    );
  });
}
