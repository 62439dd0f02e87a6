import { Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { canAccessRoute } from '@/components/shell/destinations';
import { rememberDestination, useSession } from '@/stores/session';

function RedirectToSignIn({ shouldReturn }: { shouldReturn: boolean }): ReactElement {
  const href = useUnstableGlobalHref();
  // Captured on mount, because `href` becomes /sign-in during the redirect.
  const [destination] = useState(shouldReturn ? href : '/');
  useEffect(() => rememberDestination(destination), [destination]);
  return <Redirect href="/sign-in" />;
}

/**
 * Renders `children` when the user's role can access the route, and redirects other roles to Home.
 * A user without a role is redirected to sign-in, and returns to this route afterwards unless they signed out here.
 */
export function SignedIn({ children }: { children: ReactNode }): ReactNode {
  const role = useSession(({ session }) => session?.user.role);
  const isExpired = useSession((state) => state.isExpired);
  const pathname = usePathname();
  const [hadRoleOnMount] = useState(Boolean(role));
  if (!role) return <RedirectToSignIn shouldReturn={isExpired || !hadRoleOnMount} />;
  return canAccessRoute(role, pathname) ? children : <Redirect href="/" />;
}
