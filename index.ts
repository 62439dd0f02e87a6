import { startApp } from './src/start-app';
import { watchAppUpdates } from './src/lib/app-updates';
import { preloadRoutes } from './src/lib/route-preload';
import { createRealParts } from './src/services/real-parts';

startApp(createRealParts());
watchAppUpdates();
preloadRoutes();
