import { dateIn } from '@shoal/core/rules/dates';
import { eq } from 'drizzle-orm';
import { companies } from '../companies/schema';
import { broadcast, type NoticeText } from '../notices/notify';
import type { Db } from '../platform/db/connect';
import { enqueue, type Task } from '../platform/tasks/task';
import { generateJobAudiences } from '../search/audience';
import { jobColumns } from './queries';
import { jobs } from './schema';

export const announceJob: Task<{ id: string }> = {
  name: 'announce_job',
  async run({ db, clock }, { id }) {
    const [job] = await db
      .select({ ...jobColumns, company_name: companies.name, time_zone: companies.time_zone })
      .from(jobs)
      .innerJoin(companies, eq(companies.id, jobs.company_id))
      .where(eq(jobs.id, id));
    if (job?.status !== 'open' || job.pool_ids.length === 0) return;
    const notice: NoticeText = {
      topic: 'jobs',
      title: `A new job fits you: ${job.title}`,
      body: `${job.company_name} is hiring in ${job.city}${job.remote ? ', or remotely' : ''}.`,
      link: `/jobs/${id}`,
      once: `job:${id}`,
    };
    for await (const audience of generateJobAudiences(db, job, dateIn(job.time_zone, clock()))) {
      await db.transaction((tx) => broadcast(tx, audience, notice));
    }
  },
};

/** Tells the members whom the job fits well. After an edit, that is only those who were not told before. */
export function announce(tx: Db, id: string): Promise<void> {
  return enqueue(tx, announceJob, { id }, { key: id });
}
