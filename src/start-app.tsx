// First, so that Fast Refresh works on the web.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { PartsProvider, type AppParts } from '@/lib/parts';

// Lazy exactly where app.config.ts turns async routes on, which splits the web build by route.
const routes = require.context('../app', true, /\.tsx$/, process.env.EXPO_OS === 'web' ? 'lazy' : 'sync');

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
