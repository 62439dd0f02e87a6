import { startApp } from './src/start-app';
import { watchAppUpdates } from './src/lib/app-updates';
import { realParts } from './src/services/real-parts';

startApp(realParts());
watchAppUpdates();
