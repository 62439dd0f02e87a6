import { newsRoutes } from '@shoal/core/contract/news';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PostEditor } from '@/components/news/PostEditor';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useRead } from '@/hooks/reads';

function EditPost({ id }: { id: string }): ReactElement {
  const query = useRead(newsRoutes.get, { id });
  // Wait for a fresh read: saving a cached post with a stale `revision` fails with 409.
  if (!query.data || !query.isFetchedAfterMount)
    return <PendingScreen title="Edit post" back="/news" query={query} />;
  return <PostEditor post={query.data} />;
}

export default function EditNewsRoute(): ReactElement {
  const { id, pool } = useLocalSearchParams<{ id?: string; pool?: string }>();
  return id ? <EditPost id={id} /> : <PostEditor poolId={pool} />;
}
