import { router, useGlobalSearchParams } from 'expo-router';

export type Filters<Name extends string> = Partial<Record<Name, string>>;

/**
 * Filters that live in the address, so that they survive a reload and can be shared. Pass them on as the `params`
 * of a link to a detail, and the list beside it stays as it is.
 */
export function useFilters<Name extends string>(
  ...names: Name[]
): [filters: Filters<Name>, change: (changes: Partial<Record<Name, string | null>>) => void] {
  const params = Object.entries(useGlobalSearchParams());
  const given = params.filter(
    ([name, value]) => names.includes(name as Name) && typeof value === 'string' && value !== '',
  );
  return [
    Object.fromEntries(given) as Filters<Name>,
    (changes) =>
      router.setParams(
        Object.fromEntries(
          Object.entries<string | null | undefined>(changes).map(([name, value]) => [
            name,
            value || undefined,
          ]),
        ),
      ),
  ];
}
