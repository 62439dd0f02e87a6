import CloudOff from 'lucide-react-native/icons/cloud-off';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useRetryFailedQueries } from '@/hooks/ui/retry';
import { Banner } from './Banner';
import { ErrorState, isUnavailable } from './ErrorState';
import { Skeleton } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

/** What plain and infinite React Query results have in common. */
export interface Read<T> {
  data: T | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** True inside a `LoadableGroup`, which renders the error and the retry button once for all of its queries. */
export const LoadableGroupContext = createContext(false);

interface Props<T> {
  query: Read<T>;
  skeleton?: ReactElement;
  children: (data: T) => ReactNode;
}

export function Loadable<T>({ query, skeleton = <Skeleton />, children }: Props<T>): ReactElement {
  const isGrouped = use(LoadableGroupContext);
  const failure = query.error;
  const retryFailedQueries = useRetryFailedQueries();
  // `query` is refetched directly, because `refetchQueries` skips a query with `staleTime: 'static'`.
  const retry = (): Promise<unknown> => Promise.all([query.refetch(), retryFailedQueries()]);
  if (query.data === undefined || isUnavailable(failure)) {
    if (!failure) return skeleton;
    if (isGrouped) return <Banner tone="neutral" icon={CloudOff} message="This did not load." />;
    return <ErrorState error={failure} onRetry={retry} />;
  }
  return (
    <>
      {failure && !isGrouped && <StaleDataBanner error={failure} />}
      {children(query.data)}
    </>
  );
}
