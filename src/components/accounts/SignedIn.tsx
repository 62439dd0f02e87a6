import { Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { canAccessRoute } from '@/components/shell/destinations';
import { rememberDestination, useSession } from '@/stores/session';

/**
 * Renders `children` when the user's role can access the route, and redirects other roles to Home.
 * A user without a role is redirected to sign-in, and returns to this route afterwards.
 */
export function SignedIn({ children }: { children: ReactNode }): ReactNode {
  const role = useSession(({ session }) => session?.user.role);
  const pathname = usePathname();
  const href = useUnstableGlobalHref();
  const [destination] = useState(role ? '/' : href);
  useEffect(() => rememberDestination(destination), [destination]);
  if (!role) return <Redirect href="/sign-in" />;
  return canAccessRoute(role, pathname) ? children : <Redirect href="/" />;
}
