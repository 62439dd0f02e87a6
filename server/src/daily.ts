import { withProductionParts } from './production';
import { runDailyJob } from './server';

await withProductionParts(runDailyJob);
