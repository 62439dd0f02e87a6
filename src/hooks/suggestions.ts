import type { profileRoutes } from '@shoal/core/contract/profiles';
import { matchKey } from '@shoal/core/rules/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from './api';
import { keys } from './reads';

const KEPT_MS = 60_000;

type SuggestionRoute = (typeof profileRoutes)['suggestSkills' | 'suggestCities'];

/** Spellings in use that complete what was typed. They are only a help, so a failure gives none. */
export function useSuggestions(route: SuggestionRoute, typed: string): string[] {
  const api = useApi();
  const q = matchKey(typed);
  const { data } = useQuery({
    queryKey: keys.read(route, { q }),
    queryFn: ({ signal }) => api.call(route, { q }, { signal }),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: KEPT_MS,
    meta: { transient: true },
  });
  return data?.names.filter((name) => matchKey(name).includes(q)) ?? [];
}
