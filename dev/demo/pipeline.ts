import { applicationRoutes } from '@shoal/core/contract/applications';
import type { Job } from '@shoal/core/contract/jobs';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import type { Stage } from '@shoal/core/rules/stages';
import type { Actor, Cast, Worker } from './cast';
import { type Placement, publishPosting } from './jobs';
import { day } from './people';

const CARD_COUNT_BY_STAGE: [Stage, number][] = [
  ['hired', 1],
  ['offered', 2],
  ['shortlisted', 3],
  ['interested', 4],
  ['sourced', 5],
  ['rejected', 2],
];

const NOTES: Partial<Record<Stage, string[]>> = {
  shortlisted: [
    'Good call on the phone. Has their own transport.',
    'Two solid references. Prefers early shifts.',
  ],
  offered: ['Passed the trial day. Will answer by the end of the week.', 'Keen, but asks about travel pay.'],
  rejected: ['Not enough experience for this one. Worth another look next season.'],
};

async function hireWorker(staff: Actor, job: Job, worker: Worker, end_date: string): Promise<void> {
  const { id } = await staff.call(pipelineRoutes.add, { id: job.id, talent_id: worker.id });
  const terms = { start_date: job.start_date, end_date, hourly_rate: '22.50', currency: 'EUR' };
  await staff.call(pipelineRoutes.hire, { id, ...terms, approver_id: staff.id });
}

async function fillPipeline({ random }: Cast, staff: Actor, job: Job, workers: Worker[]): Promise<void> {
  const getSkillLevel = ({ profile }: Worker): number =>
    Number(profile.skills.find(({ name }) => name === job.skills[0]?.name)?.level ?? 0);
  const rankedWorkers = workers
    .filter((worker) => getSkillLevel(worker) > 0)
    .sort((a, b) => getSkillLevel(b) - getSkillLevel(a));
  const stages = CARD_COUNT_BY_STAGE.flatMap(([stage, cardCount]) => Array<Stage>(cardCount).fill(stage));
  for (const stage of stages.slice(job.openings > 2 ? 0 : 2)) {
    const worker = rankedWorkers.shift();
    if (!worker) return;
    if (stage !== 'sourced') await worker.call(applicationRoutes.expressInterest, { id: job.id });
    const { id, stage: from_stage } = await staff.call(pipelineRoutes.add, {
      id: job.id,
      talent_id: worker.id,
    });
    await staff.call(pipelineRoutes.move, { id, from_stage, stage: stage === 'hired' ? 'offered' : stage });
    const notes = NOTES[stage];
    if (notes) await staff.call(pipelineRoutes.addNote, { id, body: random.pick(notes) });
    if (stage === 'hired') await hireWorker(staff, job, worker, job.end_date ?? day(120));
  }
}

/** Creates cards at every stage for the `jobs` of the two open pools. Skips the `crew` who are rolling off. */
export async function fillPipelines(cast: Cast, jobs: Job[], crew: Placement[]): Promise<void> {
  const rollingOff = crew
    .filter(({ assignment }) => assignment.end_date <= day(30))
    .map(({ worker }) => worker);
  for (const [side, staff] of [
    ['yard', cast.recruiter],
    ['events', cast.otherAdmin],
  ] as const) {
    const workers = cast.members[side].filter((worker) => !rollingOff.includes(worker)).reverse();
    for (const job of jobs.filter(({ pool_ids }) => pool_ids.includes(cast.pools[side]))) {
      await fillPipeline(cast, staff, job, workers);
    }
  }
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
