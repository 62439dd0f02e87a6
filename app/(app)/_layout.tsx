import type { ReactElement } from 'react';
import { SignedIn } from '@/components/accounts/SignedIn';
import { SyncBanner } from '@/components/entries/SyncBanner';
import { AppShell } from '@/components/shell/AppShell';
import { ScreenHistory } from '@/components/shell/ScreenHistory';
import { useCurrentAccount, useSignOut } from '@/hooks/accounts';
import { QueueProvider } from '@/hooks/entries/queue';
import { OutboxProvider } from '@/hooks/messages/outbox';
import { useLiveMessages, useUnreadMessageCount } from '@/hooks/messages/realtime';
import { useLiveNotices, usePushRegistration, useUnreadNotices } from '@/hooks/notices';
import { useReminders } from '@/hooks/reminders';
import { useUser } from '@/stores/session';

function Workspace(): ReactElement {
  const user = useUser();
  const signOut = useSignOut();
  const notices = useUnreadNotices();
  const messages = useUnreadMessageCount();
  useCurrentAccount();
  useLiveMessages();
  useLiveNotices();
  usePushRegistration();
  useReminders();
  return (
    <AppShell
      role={user.role ?? 'talent'}
      name={user.display_name}
      badges={{ notices, messages }}
      banner={<SyncBanner />}
      onSignOut={signOut}
    >
      <ScreenHistory />
    </AppShell>
  );
}

export default function AppLayout(): ReactElement {
  return (
    <SignedIn>
      <OutboxProvider>
        <QueueProvider>
          <Workspace />
        </QueueProvider>
      </OutboxProvider>
    </SignedIn>
  );
}
