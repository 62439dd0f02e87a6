import { ApiError } from '@shoal/core/errors';
import type { ReactElement } from 'react';
import { useRetryFailedQueries } from '@/hooks/ui/retry';
import { Banner } from './Banner';

/** Rendered above cached data whose refetch failed with `error`. */
export function StaleDataBanner({ error }: { error: Error }): ReactElement {
  const retry = useRetryFailedQueries();
  const cause = error instanceof ApiError && error.status === 0 ? 'No connection.' : 'Could not refresh.';
  return (
    <Banner
      tone="warn"
      message={`${cause} This is what was last loaded.`}
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}
