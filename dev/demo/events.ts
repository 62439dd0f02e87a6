import { eventRoutes } from '@shoal/core/contract/events';
import { instantAt } from '@shoal/core/rules/wall-clock';
import type { Cast } from './cast';
import { day, ZONE } from './people';

const YARD_VENUE = { venue: 'Douro Marine yard, gate 2', city: 'Porto', lat: 41.1478, lng: -8.6532 };

const EVENTS = [
  {
    ...YARD_VENUE,
    poolKey: 'yard',
    dayOffset: -4,
    hours: ['08:00', '09:30'],
    title: 'Safety breakfast',
    description: 'Coffee, pastries and what changed in the hot-work permits.',
  },
  {
    ...YARD_VENUE,
    poolKey: 'yard',
    dayOffset: 2,
    hours: ['18:00', '20:30'],
    going: true,
    title: 'Open evening at the yard',
    description:
      'Walk the two ferries in dry dock and meet the foremen who hire for the spring refits.\n\nWear closed shoes. We lend helmets, and there is supper afterwards.',
  },
  {
    venue: 'Leixões training centre',
    city: 'Matosinhos',
    lat: 41.1856,
    lng: -8.6975,
    poolKey: 'yard',
    dayOffset: 6,
    hours: ['09:00', '16:00'],
    title: 'Weld test day',
    description: 'Renew your coding on plate or pipe at our cost. Bring your mask and your last certificate.',
  },
  {
    venue: 'Armazém do Cais',
    city: 'Porto',
    lat: 41.1431,
    lng: -8.6219,
    poolKey: 'events',
    dayOffset: 6,
    hours: ['19:00', '22:00'],
    title: 'Northern crew social',
    description: 'Meet the crew chiefs of the summer tour over a drink.',
  },
  {
    venue: 'Tejo Live warehouse',
    city: 'Lisboa',
    lat: 38.7405,
    lng: -9.1019,
    poolKey: 'events',
    dayOffset: 9,
    hours: ['10:00', '13:00'],
    title: 'Festival season briefing',
    description: 'Dates, rates and travel for every stage this year.',
  },
  {
    ...YARD_VENUE,
    poolKey: 'yard',
    dayOffset: 14,
    hours: ['14:00', '18:00'],
    title: 'Working at height refresher',
    description: 'Harness checks and a rescue drill. It renews your certificate for two years.',
  },
] as const;

export async function seedEvents({
  random,
  talent,
  recruiter,
  otherAdmin,
  pools,
  members,
}: Cast): Promise<void> {
  for (const { poolKey, dayOffset, hours, ...fields } of EVENTS) {
    const toInstant = (time: string): string => instantAt(ZONE, day(dayOffset), time)?.toISOString() ?? '';
    const { id } = await (poolKey === 'yard' ? recruiter : otherAdmin).call(eventRoutes.create, {
      ...fields,
      starts_at: toInstant(hours[0]),
      ends_at: toInstant(hours[1]),
      pool_id: pools[poolKey],
      radius_km: 30,
    });
    const respondents = random.some(members[poolKey], random.between(12, 24));
    await Promise.all(
      respondents.map((respondent) =>
        respondent.call(eventRoutes.rsvp, {
          id,
          answer: random.pick(['going', 'going', 'going', 'maybe', 'no'] as const),
        }),
      ),
    );
    if ('going' in fields) await talent.call(eventRoutes.rsvp, { id, answer: 'going' });
  }
}
