import { EMPLOYMENT_STATUSES, type profileRoutes } from '@shoal/core/contract/profiles';
import type { Sent } from '@shoal/core/contract/route';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { matchKey } from '@shoal/core/rules/text';
import type { Random } from '../../tools/random';

export type ProfileInput = Sent<typeof profileRoutes.save>;

export const ZONE = 'Europe/Lisbon';
export const day = (offset: number): string => addDays(dateIn(ZONE, new Date()), offset);

export const CITIES = {
  Porto: { lat: 41.15, lng: -8.61 },
  Matosinhos: { lat: 41.18, lng: -8.69 },
  Braga: { lat: 41.55, lng: -8.43 },
  Lisboa: { lat: 38.72, lng: -9.14 },
};
export type City = keyof typeof CITIES;

const FIRST_NAMES =
  'Ana Björn Carla Diogo Elena Fábio Gonçalo Hana Ivo Joana Kofi Leonor Miguel Nádia Omar Priya Rafael Sofia Tiago Zoë'.split(
    ' ',
  );
const LAST_NAMES =
  'Almeida Barros Chen Duarte Esteves Ferreira Gomes Haddad Kovalenko Lopes Müller Nogueira Okafor Pinto Quaresma Rocha Sousa'.split(
    ' ',
  );

const TRADES = [
  {
    side: 'yard',
    headline: 'Welder, plate and pipe',
    skills: ['Welding', 'Blueprint reading', 'Grinding', 'Pipe fitting', 'Rigging'],
  },
  {
    side: 'yard',
    headline: 'Rigger and crane hand',
    skills: ['Rigging', 'Crane operation', 'Working at height', 'Forklift', 'Scaffolding'],
  },
  {
    side: 'yard',
    headline: 'Industrial electrician',
    skills: ['Electrical wiring', 'PLC programming', 'Blueprint reading', 'Working at height'],
  },
  {
    side: 'yard',
    headline: 'Draughter for steel structures',
    skills: ['AutoCAD', 'Blueprint reading', 'English', 'Pipe fitting'],
  },
  {
    side: 'events',
    headline: 'Stage and sound technician',
    skills: ['Sound engineering', 'Stage lighting', 'Rigging', 'English'],
  },
  {
    side: 'events',
    headline: 'Bar and front of house',
    skills: ['Bartending', 'Customer service', 'English', 'Food safety'],
  },
] as const;

export interface InventedPerson {
  email: string;
  city: City;
  side: (typeof TRADES)[number]['side'];
  profile: ProfileInput;
}

export function inventPerson(random: Random, index: number): InventedPerson {
  // The two lists' lengths share no factor, so no name comes twice.
  const display_name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
  const {
    side,
    headline,
    skills: [main, ...others],
  } = random.pick(TRADES);
  const city = random.pick<City>(
    side === 'yard' ? ['Porto', 'Porto', 'Matosinhos', 'Braga'] : ['Lisboa', 'Lisboa', 'Porto'],
  );
  const firstAid = {
    name: 'First aid',
    issuer: 'Instituto de Socorro',
    expires_on: day(random.between(-90, 500)),
  };
  return {
    email: `${matchKey(display_name).replace(' ', '.')}@example.com`,
    city,
    side,
    profile: {
      display_name,
      city,
      headline: `${headline}, ${random.between(2, 18)} years`,
      employment_status: random.pick(EMPLOYMENT_STATUSES),
      available_from: random.chance(0.9) ? day(random.between(-90, 45)) : null,
      hours_per_week: random.pick([20, 32, 40, 40, 45]),
      remote_ok: random.chance(0.3),
      skills: [main, ...random.some(others, random.between(1, 3))].map((name) => ({
        name,
        level: random.between(name === main ? 3 : 1, 5),
      })),
      certifications: random.chance(0.4) ? [firstAid] : [],
    },
  };
}

export const TEST_TALENT: ProfileInput = {
  display_name: 'Inês Araújo',
  city: 'Porto',
  headline: 'Coded welder with nine years on hulls and pipework',
  employment_status: 'contracting',
  available_from: day(0),
  hours_per_week: 40,
  remote_ok: true,
  skills: [
    { name: 'Welding', level: 5 },
    { name: 'Blueprint reading', level: 4 },
    { name: 'Grinding', level: 4 },
    { name: 'Pipe fitting', level: 2 },
    { name: 'Rigging', level: 2 },
  ],
  certifications: [
    { name: 'Working at height', issuer: 'Centro de Segurança do Norte', expires_on: day(25) },
    { name: 'First aid', issuer: 'Instituto de Socorro', expires_on: day(-40) },
  ],
};
