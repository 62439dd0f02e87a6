import { newsRoutes } from '@shoal/core/contract/news';
import { isStaff } from '@shoal/core/rules/access';
import { usePathname } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { PoolFilter, usePoolOptions } from '@/components/pools/PoolField';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useFilters } from '@/hooks/filters';
import { usePages } from '@/hooks/reads';
import { useUser } from '@/stores/session';
import { PostCard } from './PostCard';

const TABS = [
  { value: 'published', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
] as const;

const STAFF_EMPTY_TEXT = {
  published: { title: 'No news yet', message: 'Keep your pools up to date between jobs.' },
  draft: { title: 'No drafts', message: 'Only your colleagues can see a draft.' },
};

const TALENT_EMPTY_STATE = {
  title: 'No news yet',
  message: 'News comes from the pools that you have joined.',
  action: { label: 'Find a pool', href: '/pools' },
};

export function NewsFeed(): ReactElement {
  const isStaffUser = isStaff(useUser().role);
  const pathname = usePathname();
  const [filters, setFilters] = useFilters('status', 'pool');
  const status = filters.status === 'draft' && isStaffUser ? 'draft' : 'published';
  const posts = usePages(newsRoutes.list, { status, pool_id: filters.pool });
  const showsPoolFilter = usePoolOptions().length > 1 || !!filters.pool;
  const editorHref = { pathname: '/edit-news', params: { pool: filters.pool } };
  const emptyState = isStaffUser
    ? { ...STAFF_EMPTY_TEXT[status], action: { label: 'Write a post', href: editorHref } }
    : TALENT_EMPTY_STATE;
  const header = (
    <>
      {isStaffUser && (
        <Segments
          label="Posts"
          options={TABS}
          value={status}
          onChange={(value) => setFilters({ status: value })}
        />
      )}
      {showsPoolFilter && <PoolFilter value={filters.pool} onChange={(pool) => setFilters({ pool })} />}
    </>
  );
  return (
    <Screen
      title="News"
      body="list"
      actions={isStaffUser && <Button small label="New post" icon={Plus} href={editorHref} />}
    >
      <PagedList
        query={posts}
        keyOf={({ id }) => id}
        header={header}
        empty={<EmptyState icon={Newspaper} {...emptyState} />}
        renderItem={(post) => (
          <PostCard post={post} poolId={filters.pool} selected={pathname === `/news/${post.id}`} />
        )}
      />
    </Screen>
  );
}
