import { type Message, type ThreadDetail, threadRoutes } from '@shoal/core/contract/messages';
import { type ReactElement, useState } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Loadable } from '@/components/ui/Loadable';
import { Screen } from '@/components/ui/Screen';
import { useMessageHistory } from '@/hooks/messages/history';
import { useReadMark } from '@/hooks/messages/realtime';
import { useRead } from '@/hooks/reads';
import { getLastSeq } from '@/lib/messages/history';
import { ConversationFooter } from './ConversationFooter';
import { ConversationMenu } from './ConversationMenu';
import { MessageList } from './MessageList';
import { ReportSheet } from './ReportSheet';

function formatStaffRole({ role, company_name }: ThreadDetail['other']): string | undefined {
  return company_name ? `${role === 'admin' ? 'Admin' : 'Recruiter'} at ${company_name}` : undefined;
}

export function Conversation({ threadId }: { threadId: string }): ReactElement {
  const threadQuery = useRead(threadRoutes.read, { id: threadId });
  const historyQuery = useMessageHistory(threadId);
  const [isSelectingMessage, setSelectingMessage] = useState(false);
  const [messageToReport, setMessageToReport] = useState<Message>();

  const thread = threadQuery.data;
  const history = historyQuery.data;
  const receivedMessages = history?.messages.filter(({ sender_id }) => sender_id === thread?.other.id) ?? [];
  useReadMark(threadId, getLastSeq(receivedMessages));

  const combinedQuery = {
    data: thread && history && { thread, history },
    error: threadQuery.error ?? historyQuery.error,
    refetch: (): Promise<unknown> => Promise.all([threadQuery.refetch(), historyQuery.refetch()]),
  };

  function openReportSheet(message: Message): void {
    setSelectingMessage(false);
    setMessageToReport(message);
  }

  return (
    <Screen
      title={thread?.other.display_name ?? 'Conversation'}
      subtitle={thread && formatStaffRole(thread.other)}
      leading={thread && <Avatar name={thread.other.display_name} />}
      back="/messages"
      width="full"
      body="fixed"
      actions={
        thread && (
          <ConversationMenu
            thread={thread}
            canReport={receivedMessages.length > 0}
            onReport={() => setSelectingMessage(true)}
          />
        )
      }
      footer={
        thread && (
          <ConversationFooter
            thread={thread}
            isSelectingMessage={isSelectingMessage}
            onCancelSelection={() => setSelectingMessage(false)}
          />
        )
      }
    >
      <Loadable query={combinedQuery}>
        {(data) => <MessageList {...data} onReport={isSelectingMessage ? openReportSheet : undefined} />}
      </Loadable>
      {thread && messageToReport && (
        <ReportSheet
          thread={thread}
          message={messageToReport}
          onClose={() => setMessageToReport(undefined)}
        />
      )}
    </Screen>
  );
}
