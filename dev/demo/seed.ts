import { sessions } from '@shoal/server/accounts/schema';
import type { RunningServer } from '@shoal/server/server';
import { gatherCast } from './cast';
import { hireCrew, publishJobs } from './jobs';

/** Invented companies and people, dated from today. */
export async function seedDemo(server: RunningServer): Promise<void> {
  const cast = await gatherCast(server);

  await hireCrew(cast);

  await publishJobs(cast);

  // The cast's own sessions would show as signed-in devices.
  await server.runtime.db.delete(sessions);
}
