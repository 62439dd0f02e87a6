import { type QueryFilters, useQueryClient } from '@tanstack/react-query';

export const FAILED_QUERIES: QueryFilters = {
  type: 'active',
  predicate: ({ state }) => state.status === 'error',
};

/** Returns a function that refetches every failed query on screen, including those that render no error of their own. */
export function useRetryFailedQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries(FAILED_QUERIES, { cancelRefetch: false });
}
