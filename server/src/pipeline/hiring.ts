import type { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { found, stale } from '@shoal/core/errors';
import { dateIn } from '@shoal/core/rules/dates';
import { assessFit } from '@shoal/core/rules/fit';
import { afterHiring } from '@shoal/core/rules/stages';
import { and, eq, ne } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { findAssignment } from '../assignments/queries';
import { assignments } from '../assignments/schema';
import { holdApprover } from '../companies/staff';
import { findOwnJob } from '../jobs/queries';
import { jobs } from '../jobs/schema';
import type { Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import { findProfiles } from '../profiles/queries';
import { pipelineEntries } from './schema';

export const hire: Handler<typeof pipelineRoutes.hire> = ({ db, caller, now }, { id, ...terms }) =>
  db.transaction(async (tx) => {
    const [entry] = await tx.select().from(pipelineEntries).where(eq(pipelineEntries.id, id));
    const { job_id, talent_id } = found(entry, 'job');
    const job = await findOwnJob(tx, caller, job_id, { lock: true });
    await holdApprover(tx, caller.company_id, terms.approver_id);
    await tx.update(jobs).set(afterHiring(job, 1)).where(eq(jobs.id, job_id));

    const today = dateIn(caller.company_zone, now);
    const [person] = await findProfiles(tx, eq(users.id, talent_id), today);
    const { score } = assessFit(job, found(person, 'person'), today);
    const { rowCount } = await tx
      .update(pipelineEntries)
      .set({ stage: 'hired', known_to_talent: true, score_at_hire: score, updated_at: now })
      .where(and(eq(pipelineEntries.id, id), ne(pipelineEntries.stage, 'hired')));
    if (!rowCount) throw stale('This person is already hired.');

    const time_zone = terms.time_zone ?? caller.company_zone;
    const created = only(
      await tx
        .insert(assignments)
        .values({ ...terms, time_zone, job_id, talent_id, company_id: caller.company_id })
        .returning(),
    );
    return findAssignment(tx, caller, created.id, now);
  });
