import { threadRoutes } from '@shoal/core/contract/messages';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useRead } from '@/hooks/reads';
import { ThreadRow } from './ThreadRow';

/** A Home section. Renders nothing while no thread has unread messages. */
export function UnreadMessages(): ReactElement | null {
  const threads = useRead(threadRoutes.list, { unread: true, limit: 3 }).data?.items;
  if (!threads?.length) return null;
  return (
    <Section title="Unread messages" action={{ label: 'All messages', href: '/messages' }}>
      <Card className="gap-0 p-2">
        {threads.map((thread) => (
          <ThreadRow key={thread.id} thread={thread} />
        ))}
      </Card>
    </Section>
  );
}
