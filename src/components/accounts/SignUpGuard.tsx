import { Redirect, router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useCurrentAccount } from '@/hooks/accounts';
import { useSession } from '@/stores/session';

/** Refetches the user, whose `role` may have been set on another device or by a request whose response was lost. */
function AccountSync({ children }: { children: ReactNode }): ReactNode {
  useCurrentAccount();
  return children;
}

/** Redirects to `href` and removes the sign-up screens, so that the back gesture cannot return to them. */
function ResetStack({ href }: { href: string }): null {
  useFocusEffect(
    useCallback(() => {
      if (router.canDismiss()) router.dismissAll();
      router.replace(href);
    }, [href]),
  );
  return null;
}

/** Renders `children` while the user has no role, then redirects to the stored `destination`. */
export function SignUpGuard({ children }: { children: ReactNode }): ReactNode {
  const { session, destination } = useSession();
  if (!session) return <Redirect href="/sign-in" />;
  return session.user.role ? <ResetStack href={destination} /> : <AccountSync>{children}</AccountSync>;
}
