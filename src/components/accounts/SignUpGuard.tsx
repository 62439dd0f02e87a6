import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentAccount } from '@/hooks/accounts';
import { useSession } from '@/stores/session';

/** Refetches the user, whose `role` may have been set on another device or by a request whose response was lost. */
function AccountSync({ children }: { children: ReactNode }): ReactNode {
  useCurrentAccount();
  return children;
}

/** Renders `children` while the user has no role, then redirects to the stored `destination`. */
export function SignUpGuard({ children }: { children: ReactNode }): ReactNode {
  const { session, destination } = useSession();
  if (!session) return <Redirect href="/sign-in" />;
  return session.user.role ? <Redirect href={destination} /> : <AccountSync>{children}</AccountSync>;
}
