import { newsRoutes } from '@shoal/core/contract/news';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PostEditor } from '@/components/news/PostEditor';
import { Loadable } from '@/components/ui/Loadable';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/reads';

export default function EditNewsRoute(): ReactElement {
  const { id, pool } = useLocalSearchParams<{ id?: string; pool?: string }>();
  const post = useRead(newsRoutes.get, { id: id ?? '' }, { enabled: !!id });
  if (!id || (post.data && post.isFetchedAfterMount)) return <PostEditor post={post.data} poolId={pool} />;
  return (
    <Screen title="Edit post" back="/news">
      <Loadable query={{ ...post, data: undefined }}>{() => null}</Loadable>
    </Screen>
  );
}
