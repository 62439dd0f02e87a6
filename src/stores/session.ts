import type { Session, User } from '@shoal/core/contract/accounts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from '@/lib/secret-storage';

interface SessionState {
  session: Session | null;
  /** The stored session has been read, or there was none. */
  restored: boolean;
  /** Where the user was going when they were sent to sign in. */
  destination: string;
  /** The last session ended with a 401, not with a sign-out. */
  isExpired: boolean;
}

/** The user is stored with the token, so that the app starts signed in without a connection. */
export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null, restored: false, destination: '/', isExpired: false }), {
    name: 'shoal.session',
    storage: createJSONStorage(() => secretStorage),
    // `destination` is persisted because a mobile browser may reload /sign-in while the user reads the code in their mail app.
    partialize: ({ session, destination }) => ({ session, destination }),
    onRehydrateStorage: () => (): void => void useSession.setState({ restored: true }),
  }),
);

export function startSession(session: Session): void {
  useSession.setState({ session });
}

/** Ignored unless `token` is the current one, so that a late response to an old session cannot end a new one. */
export function endSession(token: string, { isExpired = false } = {}): void {
  if (useSession.getState().session?.access_token === token)
    useSession.setState({ session: null, destination: '/', isExpired });
}

/** Keeps the current object if `user` equals it, so that the consumers of `useUser` do not render again. */
export function rememberUser(user: User): void {
  useSession.setState(({ session }) =>
    session?.user.id === user.id
      ? { session: { ...session, user: replaceEqualDeep(session.user, user) } }
      : {},
  );
}

export function rememberDestination(destination: string): void {
  useSession.setState({ destination });
}

/** For what is rendered behind `SignedIn`. */
export function useUser(): User {
  const user = useSession(({ session }) => session?.user);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}
