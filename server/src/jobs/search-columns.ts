import type { Job } from '@shoal/core/contract/jobs';
import { matchKey } from '@shoal/core/rules/text';

type SearchableJob = Pick<Job, 'title' | 'description' | 'city' | 'skills'>;

/** The derived columns that the job filters read. Every write of a job must set them. */
export function buildSearchColumns({
  title,
  description,
  city,
  skills,
}: SearchableJob): Record<'city_key' | 'search_key', string> {
  return {
    city_key: matchKey(city),
    search_key: matchKey([title, city, ...skills.map(({ name }) => name), description].join(' ')),
  };
}
