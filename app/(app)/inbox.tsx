import { noticeRoutes } from '@shoal/core/contract/notices';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { NoticeRow } from '@/components/notices/NoticeRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useMarkAllRead, useUnreadNotices } from '@/hooks/notices';
import { usePages } from '@/hooks/reads';
import { startsDay } from '@/lib/day-groups';
import { formatDayOf } from '@/lib/format';

export default function Inbox(): ReactElement {
  const notices = usePages(noticeRoutes.list, {});
  const unread = useUnreadNotices();
  const markAllRead = useMarkAllRead();
  return (
    <Screen
      title="Inbox"
      body="list"
      actions={
        unread > 0 && (
          <Button label="Mark all read" icon={CheckCheck} variant="secondary" small onPress={markAllRead} />
        )
      }
    >
      <PagedList
        query={notices}
        keyOf={({ id }) => id}
        renderItem={(notice, index) => (
          <>
            {startsDay(notice.created_at, notices.data?.[index - 1]?.created_at) && (
              <Section title={formatDayOf(notice.created_at)} />
            )}
            <NoticeRow notice={notice} />
          </>
        )}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing here yet"
            message="Updates about jobs, hours, events and news will arrive here."
            action={{ label: 'Choose your alerts', href: '/settings' }}
          />
        }
      />
    </Screen>
  );
}
