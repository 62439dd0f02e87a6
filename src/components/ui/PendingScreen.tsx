import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';
import type { Read } from './Loadable';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface Props {
  title: string;
  back: Href;
  query: Read<unknown>;
}

/** Shows a skeleton, or the error of `query`, for an editor that cannot mount until `query` has loaded. */
export function PendingScreen({ title, back, query }: Props): ReactElement {
  const { error } = query;
  return (
    <Screen title={title} back={back}>
      {error ? <ErrorState error={error} onRetry={() => query.refetch()} /> : <Skeleton />}
    </Screen>
  );
}
