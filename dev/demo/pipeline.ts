import type { Assignment } from '@shoal/core/contract/assignments';
import { applicationRoutes } from '@shoal/core/contract/applications';
import type { Job } from '@shoal/core/contract/jobs';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { searchRoutes } from '@shoal/core/contract/search';
import { LIMITS } from '@shoal/core/limits';
import type { Stage } from '@shoal/core/rules/stages';
import type { Actor, Cast, Worker } from './cast';
import { type Placement, publishPosting } from './jobs';
import { day } from './people';

interface DemoCard {
  stage: Stage;
  note?: string;
}

/** In descending order of fit. */
const DEMO_CARDS: DemoCard[] = [
  { stage: 'hired' },
  { stage: 'offered', note: 'Passed the trial day. Will answer by the end of the week.' },
  { stage: 'shortlisted', note: 'Good call on the phone. Has their own transport.' },
  { stage: 'sourced' },
  { stage: 'interested' },
  { stage: 'shortlisted', note: 'Two solid references. Prefers early shifts.' },
  { stage: 'shortlisted' },
  { stage: 'sourced' },
  { stage: 'interested' },
  { stage: 'sourced' },
  { stage: 'sourced' },
  { stage: 'rejected', note: 'Not enough experience for this one. Worth another look next season.' },
];

export async function hireWorker(
  staff: Actor,
  job: Job,
  worker: Worker,
  end_date: string,
): Promise<Assignment> {
  const { id } = await staff.call(pipelineRoutes.add, { id: job.id, talent_id: worker.id });
  const terms = { start_date: job.start_date, end_date, hourly_rate: '22.50', currency: 'EUR' };
  return staff.call(pipelineRoutes.hire, { id, ...terms, approver_id: staff.id });
}

async function createCard(staff: Actor, job: Job, worker: Worker, { stage, note }: DemoCard): Promise<void> {
  if (stage === 'hired') {
    await hireWorker(staff, job, worker, job.end_date ?? day(120));
    return;
  }
  if (stage === 'interested') await worker.call(applicationRoutes.expressInterest, { id: job.id });
  const entry = await staff.call(pipelineRoutes.add, { id: job.id, talent_id: worker.id });
  await staff.call(pipelineRoutes.move, { id: entry.id, from_stage: entry.stage, stage });
  if (note) await staff.call(pipelineRoutes.addNote, { id: entry.id, body: note });
}

/** Every second of `workers` by fit for `job`, so that a search still finds good matches outside the pipeline. */
async function findCandidates(staff: Actor, job: Job, workers: Map<string, Worker>): Promise<Worker[]> {
  const { items } = await staff.call(searchRoutes.search, { job_id: job.id, limit: LIMITS.largestPage });
  const hasMainSkill = ({ profile }: Worker): boolean =>
    profile.skills.some(({ name }) => name === job.skills[0]?.name);
  return items
    .flatMap(({ talent_id }) => workers.get(talent_id) ?? [])
    .filter(hasMainSkill)
    .filter((_, index) => index % 2 === 0);
}

/** Creates `DEMO_CARDS` for each of `jobs`. A worker is hired at most once, and no job becomes filled. */
async function createCards(staff: Actor, jobs: Job[], workers: Worker[]): Promise<void> {
  const availableWorkers = new Map(workers.map((worker) => [worker.id, worker]));
  for (const job of jobs) {
    const candidates = await findCandidates(staff, job, availableWorkers);
    const cards = DEMO_CARDS.filter(({ stage }) => stage !== 'hired' || job.openings > 2);
    for (const [index, card] of cards.entries()) {
      const worker = candidates[index];
      if (!worker) break;
      await createCard(staff, job, worker, card);
      if (card.stage === 'hired') availableWorkers.delete(worker.id);
    }
  }
}

/** Fills the boards of the `jobs` in the two open pools. The `crew` are left for the user to redeploy. */
export async function fillPipelines(cast: Cast, jobs: Job[], crew: Placement[]): Promise<void> {
  const getPoolJobs = (poolId: string): Job[] => jobs.filter(({ pool_ids }) => pool_ids.includes(poolId));
  const yardWorkers = cast.members.yard.filter((member) => !crew.some(({ worker }) => worker === member));
  await createCards(cast.recruiter, getPoolJobs(cast.pools.yard), yardWorkers);
  await createCards(cast.otherAdmin, getPoolJobs(cast.pools.events), cast.members.events);
}

/** Creates ended assignments, three of five for members of `crew`, so that "placed again" is 60%. */
export async function finishEarlierJob(cast: Cast, crew: Placement[]): Promise<void> {
  const people = [...crew.slice(-3).map(({ worker }) => worker), ...cast.members.yard.slice(-2)];
  const job = await publishPosting(cast, {
    title: 'Slipway repairs',
    description: 'Renew the rails and cradles of the north slipway.',
    pool: 'yard',
    city: 'Porto',
    startsIn: -110,
    openings: people.length,
    skills: { Welding: 2 },
  });
  for (const worker of people) await hireWorker(cast.admin, job, worker, day(-50));
}
