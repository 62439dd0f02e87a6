import { Slot } from 'expo-router';
import type { ReactElement } from 'react';
import { SignedIn } from '@/components/accounts/SignedIn';
import { AppShell } from '@/components/shell/AppShell';
import { useCurrentAccount, useSignOut } from '@/hooks/accounts';
import { useLiveNotices, usePushRegistration, useUnreadNotices } from '@/hooks/notices';
import { useUser } from '@/stores/session';

function Workspace(): ReactElement {
  const user = useUser();
  const signOut = useSignOut();
  const notices = useUnreadNotices();
  useCurrentAccount();
  useLiveNotices();
  usePushRegistration();
  return (
    <AppShell
      role={user.role ?? 'talent'}
      name={user.display_name}
      badges={{ notices, messages: 0 }}
      onSignOut={signOut}
    >
      <Slot />
    </AppShell>
  );
}

export default function AppLayout(): ReactElement {
  return (
    <SignedIn>
      <Workspace />
    </SignedIn>
  );
}
