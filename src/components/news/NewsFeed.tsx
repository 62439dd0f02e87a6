import { newsRoutes } from '@shoal/core/contract/news';
import { isStaff } from '@shoal/core/rules/access';
import { usePathname } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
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

const CREATE_ACTION = { label: 'Write a post', href: '/edit-news' };

const EMPTY_STATES = {
  published: {
    title: 'No news yet',
    message: 'Keep your pools up to date between jobs.',
    action: CREATE_ACTION,
  },
  draft: { title: 'No drafts', message: 'Only your colleagues can see a draft.', action: CREATE_ACTION },
  talent: {
    title: 'No news yet',
    message: 'News comes from the pools that you have joined.',
    action: { label: 'Find pools', href: '/pools' },
  },
};

export function NewsFeed(): ReactElement {
  const isStaffUser = isStaff(useUser().role);
  const pathname = usePathname();
  const [filters, setFilters] = useFilters('status');
  const status = filters.status === 'draft' && isStaffUser ? 'draft' : 'published';
  const posts = usePages(newsRoutes.list, { status });
  return (
    <Screen
      title="News"
      body="list"
      actions={isStaffUser && <Button small label="New post" icon={Plus} href={CREATE_ACTION.href} />}
    >
      <PagedList
        query={posts}
        keyOf={({ id }) => id}
        header={
          isStaffUser && (
            <Segments
              label="Posts"
              options={TABS}
              value={status}
              onChange={(value) => setFilters({ status: value })}
            />
          )
        }
        empty={<EmptyState icon={Newspaper} {...EMPTY_STATES[isStaffUser ? status : 'talent']} />}
        renderItem={(post) => <PostCard post={post} selected={pathname === `/news/${post.id}`} />}
      />
    </Screen>
  );
}
