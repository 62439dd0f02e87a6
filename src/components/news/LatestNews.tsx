import { newsRoutes } from '@shoal/core/contract/news';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePages } from '@/hooks/reads';
import { PostCard } from './PostCard';

/** The top three of the user's feed, or of one pool's. */
export function LatestNews({ poolId }: { poolId?: string }): ReactElement {
  const latest = usePages(newsRoutes.list, { pool_id: poolId, status: 'published', limit: 3 });
  return (
    <Section title="Latest news" action={{ label: 'All news', href: '/news' }}>
      <Loadable query={latest} skeleton={<Skeleton rows={1} />}>
        {(posts) => posts.map((post) => <PostCard key={post.id} post={post} />)}
      </Loadable>
      {latest.data?.length === 0 && (
        <Card>
          <Fact icon={Newspaper}>{`No news from ${poolId ? 'this pool' : 'your pools'} yet.`}</Fact>
        </Card>
      )}
    </Section>
  );
}
