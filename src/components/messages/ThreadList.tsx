import { threadRoutes } from '@shoal/core/contract/messages';
import { usePathname } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useFilters } from '@/hooks/filters';
import { usePages } from '@/hooks/reads';
import { useUser } from '@/stores/session';
import { ThreadRow } from './ThreadRow';

export function ThreadList(): ReactElement {
  const pathname = usePathname();
  const [filters, setFilters] = useFilters('q', 'unread');
  const threads = usePages(threadRoutes.list, filters, { keepPrevious: true });
  const findPeopleAction = { label: 'Find people', href: useUser().role === 'talent' ? '/pools' : '/talent' };
  const hasNoThreads =
    threads.data?.length === 0 && !filters.q && !filters.unread && !threads.isPlaceholderData;
  return (
    <Screen
      title="Messages"
      body="list"
      actions={!hasNoThreads && <Button variant="secondary" small {...findPeopleAction} />}
    >
      <PagedList
        flush
        query={threads}
        keyOf={({ id }) => id}
        renderItem={(thread) => (
          <ThreadRow thread={thread} filters={filters} selected={pathname === `/messages/${thread.id}`} />
        )}
        header={
          !hasNoThreads && (
            <WrappingRow
              className="gap-2"
              trailing={
                <Chip
                  label="Unread"
                  selected={!!filters.unread}
                  onPress={() => setFilters({ unread: filters.unread ? null : 'true' })}
                />
              }
            >
              <SearchBox label="Search by name" value={filters.q ?? ''} onChange={(q) => setFilters({ q })} />
            </WrappingRow>
          )
        }
        empty={
          hasNoThreads ? (
            <EmptyState
              icon={MessageCircle}
              title="No conversations yet"
              message="You can write to anyone who shares a pool with you."
              action={findPeopleAction}
            />
          ) : (
            <EmptyState
              icon={Search}
              title={filters.q ? 'No conversation matches' : 'You have read everything'}
              action={{ label: 'Show all', onPress: () => setFilters({ q: null, unread: null }) }}
            />
          )
        }
      />
    </Screen>
  );
}
