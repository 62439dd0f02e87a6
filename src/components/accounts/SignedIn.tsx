import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { rememberDestination, useSession } from '@/stores/session';

/** Shows its children to a user who has a role. Anyone else is sent to sign in, and back here afterwards. */
export function SignedIn({ children }: { children: ReactNode }): ReactNode {
  const role = useSession(({ session }) => session?.user.role);
  const href = useUnstableGlobalHref();
  const [destination] = useState(role ? '/' : href);
  useEffect(() => rememberDestination(destination), [destination]);
  return role ? children : <Redirect href="/sign-in" />;
}
