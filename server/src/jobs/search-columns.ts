import type { Job } from '@shoal/core/contract/jobs';
import { matchKey } from '@shoal/core/rules/text';
import type { jobs } from './schema';

export function needToken(name: string, level: number): string {
  return `${level}:${matchKey(name)}`;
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
