import { newsRoutes } from '@shoal/core/contract/news';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PostEditor } from '@/components/news/PostEditor';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useDefaultPool } from '@/hooks/default-pool';
import { useRead } from '@/hooks/reads';

function EditPost({ id }: { id: string }): ReactElement {
  const query = useRead(newsRoutes.get, { id });
  // Wait for a fresh read: saving a cached post with a stale `revision` fails with 409.
  if (!query.data || !query.isFetchedAfterMount)
    return <PendingScreen title="Edit post" back="/news" query={query} />;
  return <PostEditor post={query.data} />;
}

function NewPost({ poolId }: { poolId?: string }): ReactElement {
  const query = useDefaultPool(poolId);
  if (!query.data) return <PendingScreen title="New post" back="/news" query={query} />;
  return <PostEditor poolId={query.data.pool?.id} />;
}

export default function EditNewsRoute(): ReactElement {
  const { id, pool } = useLocalSearchParams<{ id?: string; pool?: string }>();
  return id ? <EditPost id={id} /> : <NewPost poolId={pool} />;
}
