import { startApp } from './src/start-app';
import { preloadScreens } from './src/hooks/preload';
import { watchAppUpdates } from './src/lib/app-updates';
import { preloadInitialRoute } from './src/lib/route-preload';
import { createRealParts } from './src/services/real-parts';

startApp({ ...createRealParts(), preloadScreens });
watchAppUpdates();
preloadInitialRoute();
