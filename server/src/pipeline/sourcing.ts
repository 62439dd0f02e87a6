import type { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { found } from '@shoal/core/errors';
import { and, eq } from 'drizzle-orm';
import { findOwnJob } from '../jobs/queries';
import type { Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import { profileVisibleTo } from '../profiles/access';
import { profiles } from '../profiles/schema';
import { pipelineEntries } from './schema';

export const addToPipeline: Handler<typeof pipelineRoutes.add> = async (
  { db, caller },
  { id, talent_id },
) => {
  await findOwnJob(db, caller, id);
  const [person] = await db
    .select()
    .from(profiles)
    .where(and(eq(profiles.user_id, talent_id), profileVisibleTo(caller, profiles.user_id)));
  return only(
    await db
      .insert(pipelineEntries)
      .values({ job_id: id, talent_id: found(person, 'person').user_id, stage: 'sourced' })
      .onConflictDoUpdate({
        target: [pipelineEntries.talent_id, pipelineEntries.job_id],
        set: { job_id: id },
      })
      .returning(),
  );
};
