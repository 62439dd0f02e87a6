import { sessions } from '@shoal/server/accounts/schema';
import type { RunningServer } from '@shoal/server/server';
import { createApplications } from './applications';
import { gatherCast } from './cast';
import { seedCompanies } from './companies';
import { seedEvents } from './events';
import { seedEntries } from './entries';
import { seedImports } from './imports';
import { hireCrew, publishJobs } from './jobs';
import { seedPayroll } from './payroll';
import { fillPipelines, finishEarlierJob } from './pipeline';
import { seedMessages } from './messages';
import { seedNews } from './news';
import { backdateNotices } from './notices';
import { seedProfiles } from './profiles';

/** Invented companies and people, dated from today. */
export async function seedDemo(server: RunningServer): Promise<void> {
  const cast = await gatherCast(server);
  await seedCompanies(cast);

  const crew = await hireCrew(cast);
  await seedEntries(cast, crew);

  await finishEarlierJob(cast, crew);
  await seedPayroll(cast, crew);
  const openJobs = await publishJobs(cast);
  await fillPipelines(cast, openJobs, crew);
  await createApplications(cast, openJobs);

  await seedMessages(cast, server);
  await seedEvents(cast);
  await seedNews(cast);
  await seedImports(cast);

  await seedProfiles(cast, crew, server);

  await backdateNotices(server);

  // The cast's own sessions would show as signed-in devices.
  await server.runtime.db.delete(sessions);
}
