import type { Job } from '@shoal/core/contract/jobs';
import { matchKey } from '@shoal/core/rules/text';
import type { jobs } from './schema';

function needToken(name: string, level: number): string {
  return `${level}:${matchKey(name)}`;
}

/** The needs that someone with this level of a skill meets. */
export function needsUpTo(name: string, level: number): string[] {
  return Array.from({ length: level }, (_, index) => needToken(name, index + 1));
}

/** The columns that a job is found by. They are written whenever the job is. */
export function searchColumns({
  title,
  description,
  city,
  skills,
}: Pick<Job, 'title' | 'description' | 'city' | 'skills'>): Pick<
  typeof jobs.$inferInsert,
  'city_key' | 'needs' | 'search_key'
> {
  return {
    city_key: matchKey(city),
    needs: skills.map(({ name, min_level }) => needToken(name, min_level)),
    search_key: matchKey([title, city, ...skills.map(({ name }) => name), description].join(' ')),
  };
}
