import { accountRoutes } from '@shoal/core/contract/accounts';
import { companyRoutes } from '@shoal/core/contract/companies';
import { poolRoutes } from '@shoal/core/contract/pools';
import { profileRoutes } from '@shoal/core/contract/profiles';
import { openSession } from '@shoal/server/accounts/sessions';
import type { RunningServer } from '@shoal/server/server';
import { Client } from '../../tools/client';
import { Random } from '../../tools/random';
import { TEST_LOGINS } from '../logins';
import { CITIES, type InventedPerson, inventPerson, TEST_TALENT, ZONE } from './people';

const PEOPLE = 240;

export type Actor = Client & { id: string };
export type Worker = Actor & InventedPerson;

/** Who is in the demo. They act through the API, so the demo holds nothing that users could not have made. */
export interface Cast {
  random: Random;
  /** The test logins: a member of both companies' pools, and two of Douro Marine's staff. */
  talent: Worker;
  recruiter: Actor;
  admin: Actor;
  /** The admin of Tejo Live. */
  otherAdmin: Actor;
  pools: Record<'yard' | 'offshore' | 'events', string>;
  /** The members of each company's open pool, without the test login. */
  members: Record<InventedPerson['side'], Worker[]>;
}

export async function gatherCast({ runtime, port }: RunningServer): Promise<Cast> {
  const random = new Random(7);

  async function signIn(email: string): Promise<Actor> {
    const { access_token, user } = await openSession(runtime.db, email, '', runtime.clock());
    return Object.assign(new Client(`http://127.0.0.1:${port}`, access_token), { id: user.id });
  }

  async function found(email: string, display_name: string, name: string): Promise<Actor> {
    const founder = await signIn(email);
    await founder.call(companyRoutes.create, { name, display_name, time_zone: ZONE, currency: 'EUR' });
    return founder;
  }

  const admin = await found(TEST_LOGINS.Admin, 'Marta Reis', 'Douro Marine');
  const otherAdmin = await found('vasco.lima@tejo-live.example', 'Vasco Lima', 'Tejo Live');
  const recruiter = await signIn(TEST_LOGINS.Recruiter);
  const invitation = await admin.call(companyRoutes.invite, { email: TEST_LOGINS.Recruiter });
  await recruiter.call(companyRoutes.accept, { id: invitation.id, display_name: 'Rui Costa' });

  const pool = async (staff: Actor, name: string, city: string, is_open: boolean): Promise<string> =>
    (await staff.call(poolRoutes.create, { name, city, is_open })).id;
  const pools = {
    yard: await pool(admin, 'Shipyard trades', 'Porto', true),
    offshore: await pool(admin, 'Offshore crew', 'Porto', false),
    events: await pool(otherAdmin, 'Festival crew', 'Lisboa', true),
  };
  await pool(otherAdmin, 'Northern venues', 'Porto', true);

  async function enrol(person: InventedPerson): Promise<Worker> {
    const worker = Object.assign(await signIn(person.email), person);
    await worker.call(profileRoutes.save, person.profile);
    await worker.call(accountRoutes.updateMe, CITIES[person.city]);
    await worker.call(poolRoutes.join, { id: pools[person.side] });
    return worker;
  }

  const talent = await enrol({
    email: TEST_LOGINS.Talent,
    city: 'Porto',
    side: 'yard',
    profile: TEST_TALENT,
  });
  await talent.call(poolRoutes.join, { id: pools.events });
  const workers: Worker[] = [];
  for (let index = 0; index < PEOPLE; index++) workers.push(await enrol(inventPerson(random, index)));
  const members = {
    yard: workers.filter(({ side }) => side === 'yard'),
    events: workers.filter(({ side }) => side === 'events'),
  };

  for (const [index, worker] of members.yard.slice(0, 30).entries()) {
    await worker.call(poolRoutes.join, { id: pools.offshore });
    if (index < 24)
      await admin.call(poolRoutes.setMember, { id: pools.offshore, user_id: worker.id, status: 'member' });
  }
  return { random, talent, recruiter, admin, otherAdmin, pools, members };
}
