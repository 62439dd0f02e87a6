import { startApp } from './src/start-app';
import { realParts } from './src/services/real-parts';

startApp(realParts());
