import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from './Banner';
import { ErrorState, isUnavailable } from './ErrorState';
import { Skeleton } from './Skeleton';

/** What plain and infinite React Query results have in common. */
export interface Read<T> {
  data: T | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

const offline = new Error('You are offline.');

/** A read that waits for the network has no error, but has failed all the same for its reader. */
export function failureOf(query: Read<unknown>): Error | null {
  return query.error ?? (query.fetchStatus === 'paused' ? offline : null);
}

interface Props<T> {
  query: Read<T>;
  skeleton?: ReactElement;
  children: (data: T) => ReactNode;
}

export function Loadable<T>({ query, skeleton = <Skeleton />, children }: Props<T>): ReactElement {
  const failure = failureOf(query);
  const retry = (): Promise<unknown> => query.refetch();
  if (query.data === undefined || isUnavailable(failure)) {
    return failure ? <ErrorState error={failure} onRetry={retry} /> : skeleton;
  }
  return (
    <>
      {failure && (
        <Banner
          tone="warn"
          message={`${failure.message} This is what was last loaded.`}
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {children(query.data)}
    </>
  );
}
