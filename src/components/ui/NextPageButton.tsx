import type { ReactElement } from 'react';
import { Button } from './Button';

interface Props {
  label: string;
  query: { hasNextPage: boolean; fetchNextPage: () => Promise<unknown> };
}

/** Pages a list inside a scroll view, where a `PagedList` cannot be nested. */
export function NextPageButton({ label, query }: Props): ReactElement | null {
  if (!query.hasNextPage) return null;
  return <Button variant="ghost" small label={label} onPress={() => query.fetchNextPage()} />;
}
