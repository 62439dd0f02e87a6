import { date } from '@shoal/core/contract/fields';
import { type Match, searchRoutes } from '@shoal/core/contract/search';
import { requiredSkills } from '@shoal/core/contract/skills';
import type { RequiredSkill } from '@shoal/core/rules/fit';
import { type Filters, useFilters } from './filters';
import { type PagesResult, usePages } from './reads';

const FILTERS = [
  'job_id',
  'pool_id',
  'name',
  'skills',
  'available_by',
  'city',
  'remote',
  'worked_with_us',
] as const;
export type SearchFilter = (typeof FILTERS)[number];

export function serializeSkills(skills: RequiredSkill[]): string {
  return skills.length > 0 ? JSON.stringify(skills, ['name', 'min_level']) : '';
}

export function parseSkills({ skills = '[]' }: Filters<SearchFilter>): RequiredSkill[] {
  try {
    return requiredSkills.parse(JSON.parse(skills));
  } catch {
    return [];
  }
}

export function hasFitCriteria({ job_id, skills, available_by, city }: Filters<SearchFilter>): boolean {
  return [job_id, skills, available_by, city].some(Boolean);
}

export function useSearchFilters(): ReturnType<typeof useFilters<SearchFilter>> {
  const [{ available_by, ...otherFilters }, setFilters] = useFilters(...FILTERS);
  // A URL can hold any text, and `formatDate` throws on an invalid date.
  const isDateValid = date.safeParse(available_by).success;
  return [isDateValid ? { ...otherFilters, available_by } : otherFilters, setFilters];
}

/** Runs the talent search that the URL query parameters describe. */
export function useMatches(): PagesResult<Match> {
  const [filters] = useSearchFilters();
  const search = {
    ...filters,
    skills: parseSkills(filters),
    remote: !!filters.remote,
    worked_with_us: !!filters.worked_with_us,
  };
  return usePages(searchRoutes.search, search, { keepPrevious: true });
}
