import { startApp } from './src/start-app';
import { watchAppUpdates } from './src/lib/app-updates';
import { preloadRoutes } from './src/lib/route-preload';
import { realParts } from './src/services/real-parts';

startApp(realParts());
watchAppUpdates();
preloadRoutes();
