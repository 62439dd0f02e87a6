import type { ReactElement, ReactNode } from 'react';
import { SignedIn } from '@/components/accounts/SignedIn';
import { SyncBanner } from '@/components/entries/SyncBanner';
import { AppShell } from '@/components/shell/AppShell';
import { ScreenHistory } from '@/components/shell/ScreenHistory';
import { useCurrentAccount, useSignOut } from '@/hooks/accounts';
import { QueueProvider } from '@/hooks/entries/queue';
import { OutboxProvider } from '@/hooks/messages/outbox';
import { useLiveMessages, useUnreadMessageCount } from '@/hooks/messages/realtime';
import { useLiveNotices, usePushRegistration, useUnreadNotices } from '@/hooks/notices';
import { useBackgroundPreload } from '@/hooks/preload';
import { useReminders } from '@/hooks/reminders';
import { useUser } from '@/stores/session';

/** Separate from `Workspace`, so that a state change in these hooks does not render the shell. */
function BackgroundTasks(): null {
  useBackgroundPreload();
  useCurrentAccount();
  useLiveMessages();
  useLiveNotices();
  usePushRegistration();
  useReminders();
  return null;
}

function Workspace({ children }: { children: ReactNode }): ReactElement {
  const user = useUser();
  const signOut = useSignOut();
  const notices = useUnreadNotices();
  const messages = useUnreadMessageCount();
  return (
    <AppShell
      role={user.role ?? 'talent'}
      name={user.display_name}
      badges={{ notices, messages }}
      banner={<SyncBanner />}
      onSignOut={signOut}
    >
      {children}
    </AppShell>
  );
}

export default function AppLayout(): ReactElement {
  return (
    <SignedIn>
      <OutboxProvider>
        <QueueProvider>
          <Workspace>
            <ScreenHistory />
          </Workspace>
          <BackgroundTasks />
        </QueueProvider>
      </OutboxProvider>
    </SignedIn>
  );
}
