import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';

export function ShowEarlierButton({
  query,
}: {
  query: UseInfiniteQueryResult<unknown>;
}): ReactElement | null {
  if (!query.hasNextPage) return null;
  return <Button variant="ghost" small label="Show earlier" onPress={() => query.fetchNextPage()} />;
}
