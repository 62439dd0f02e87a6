import { runWithProductionParts } from './production';
import { runDailyJob } from './server';

await runWithProductionParts(runDailyJob);
