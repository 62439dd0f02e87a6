import { newsRoutes } from '@shoal/core/contract/news';
import { isStaff } from '@shoal/core/rules/access';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePages } from '@/hooks/reads';
import { useUser } from '@/stores/session';
import { PostCard } from './PostCard';

/** The first three posts of the user's feed, filtered by `poolId` if it is given. */
export function LatestNews({ poolId }: { poolId?: string }): ReactElement {
  const isStaffUser = isStaff(useUser().role);
  const latest = usePages(newsRoutes.list, { pool_id: poolId, status: 'published', limit: 3 });
  return (
    <Section
      title="Latest news"
      action={{ label: 'All news', href: { pathname: '/news', params: { pool: poolId } } }}
    >
      <Loadable query={latest} skeleton={<Skeleton rows={1} />}>
        {(posts) => posts.map((post) => <PostCard key={post.id} post={post} />)}
      </Loadable>
      {latest.data?.length === 0 && (
        <Card>
          <Fact icon={Newspaper}>{`No news from ${poolId ? 'this pool' : 'your pools'} yet.`}</Fact>
        </Card>
      )}
      {isStaffUser && !!poolId && (
        <Button
          variant="secondary"
          small
          label="New post"
          icon={Plus}
          href={`/edit-news?pool=${poolId}`}
          className="self-start"
        />
      )}
    </Section>
  );
}
