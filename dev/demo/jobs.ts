import type { Assignment } from '@shoal/core/contract/assignments';
import { type Job, jobRoutes } from '@shoal/core/contract/jobs';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import type { Actor, Cast, Worker } from './cast';
import { type City, day } from './people';

interface Posting {
  title: string;
  description: string;
  pool: keyof Cast['pools'];
  city: City;
  startsIn: number;
  openings: number;
  skills: Record<string, number>;
  remote?: boolean;
}

const REFIT: Posting = {
  title: 'Ferry refit crew',
  description:
    'Steel renewal on two river ferries in the dry dock. Day shifts, Monday to Friday. Tools and protective gear are provided.',
  pool: 'yard',
  city: 'Porto',
  startsIn: -42,
  openings: 10,
  skills: { Welding: 3, Grinding: 2 },
};

const POSTINGS: Posting[] = [
  {
    title: 'Hull welder',
    description:
      'Butt and fillet welds on a new trawler hull, in all positions. There is a short weld test on the first morning.',
    pool: 'yard',
    city: 'Porto',
    startsIn: 24,
    openings: 4,
    skills: { Welding: 4, 'Blueprint reading': 3 },
  },
  {
    title: 'Pipe fitter, engine rooms',
    description: 'Fit and test cooling and fuel lines from isometric drawings, in a team of three.',
    pool: 'yard',
    city: 'Porto',
    startsIn: 30,
    openings: 2,
    skills: { 'Pipe fitting': 3, Welding: 2, 'Blueprint reading': 2 },
  },
  {
    title: 'Quayside rigger',
    description:
      'Sling and guide heavy lifts at the container quay. Early and late shifts alternate by week.',
    pool: 'yard',
    city: 'Matosinhos',
    startsIn: 10,
    openings: 3,
    skills: { Rigging: 3, 'Working at height': 2 },
  },
  {
    title: 'Steel detailer',
    description:
      'Turn survey sketches into workshop drawings. One day a month at the yard, the rest from home.',
    pool: 'yard',
    city: 'Braga',
    remote: true,
    startsIn: 14,
    openings: 1,
    skills: { AutoCAD: 4, 'Blueprint reading': 3 },
  },
  {
    title: 'Turbine electrician',
    description: 'Two weeks on and two off at a floating wind farm. The transfer and lodging are paid.',
    pool: 'offshore',
    city: 'Porto',
    startsIn: 35,
    openings: 2,
    skills: { 'Electrical wiring': 4, 'Working at height': 3, 'First aid': 1 },
  },
  {
    title: 'Pressure pipe welder',
    description:
      'Root and cap runs on steam lines during a three-month refinery stop. Every joint is X-rayed.',
    pool: 'yard',
    city: 'Matosinhos',
    startsIn: 28,
    openings: 12,
    skills: { Welding: 4, 'Pipe fitting': 3, Grinding: 2 },
  },
  {
    title: 'Stage builder',
    description: 'Raise and strike the main stage of a riverside festival. Meals are included.',
    pool: 'events',
    city: 'Porto',
    startsIn: 40,
    openings: 6,
    skills: { Rigging: 2, 'Stage lighting': 1 },
  },
  {
    title: 'Festival bartender',
    description: 'Evening shifts at the busiest bar on the grounds.',
    pool: 'events',
    city: 'Lisboa',
    startsIn: 18,
    openings: 12,
    skills: { Bartending: 3, English: 2 },
  },
];

const DRAFT_POSTING: Posting = {
  title: 'Dock crane operator',
  description: 'Work the 60-tonne portal crane over the dry dock, with a rigger on the ground.',
  pool: 'yard',
  city: 'Porto',
  startsIn: 60,
  openings: 2,
  skills: { 'Crane operation': 3, Rigging: 2 },
};

const getAuthor = (cast: Cast, { pool }: Posting): Actor =>
  pool === 'events' ? cast.otherAdmin : cast.recruiter;

function createDraft(cast: Cast, posting: Posting): Promise<Job> {
  const { pool, startsIn, skills, remote = false, ...fields } = posting;
  return getAuthor(cast, posting).call(jobRoutes.create, {
    ...fields,
    remote,
    start_date: day(startsIn),
    end_date: day(startsIn + 120),
    skills: Object.entries(skills).map(([name, min_level]) => ({ name, min_level })),
    pool_ids: [cast.pools[pool]],
  });
}

export async function publishPosting(cast: Cast, posting: Posting): Promise<Job> {
  const { id } = await createDraft(cast, posting);
  return getAuthor(cast, posting).call(jobRoutes.publish, { id });
}

/** Creates one draft, publishes `POSTINGS`, and returns the published jobs. */
export async function publishJobs(cast: Cast): Promise<Job[]> {
  await createDraft(cast, DRAFT_POSTING);
  const jobs: Job[] = [];
  for (const posting of POSTINGS.toReversed()) jobs.unshift(await publishPosting(cast, posting));
  return jobs;
}

export interface Placement {
  worker: Worker;
  assignment: Assignment;
}

/** A crew that has been at work for six weeks, with the recruiter as its approver. The test login comes first. */
export async function hireCrew(cast: Cast): Promise<Placement[]> {
  const { recruiter, random } = cast;
  const job = await publishPosting(cast, REFIT);
  const welders = cast.members.yard.filter(({ profile }) => profile.skills[0]?.name === 'Welding');
  const crew: Placement[] = [];
  for (const [index, worker] of [cast.talent, ...welders.slice(0, 7)].entries()) {
    const entry = await recruiter.call(pipelineRoutes.add, { id: job.id, talent_id: worker.id });
    const assignment = await recruiter.call(pipelineRoutes.hire, {
      id: entry.id,
      start_date: job.start_date,
      end_date: day([20, 3, 12, 27][index] ?? 78),
      hourly_rate: random.pick(['18.50', '21.00', '24.75']),
      currency: 'EUR',
      approver_id: recruiter.id,
    });
    crew.push({ worker, assignment });
  }
  return crew;
}
