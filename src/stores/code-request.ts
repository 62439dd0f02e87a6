import { CODE_MINUTES } from '@shoal/core/contract/accounts';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from '@/lib/secret-storage';

interface CodeRequestState {
  /** The address whose sign-in code the user has yet to enter. */
  recipient: string | null;
  expiresAtMs: number;
}

/** Persisted, because the system may reload the page or the app while the user reads the code in their mail app. */
export const useCodeRequest = create<CodeRequestState>()(
  persist((): CodeRequestState => ({ recipient: null, expiresAtMs: 0 }), {
    name: 'shoal.code-request',
    storage: createJSONStorage(() => secretStorage),
    onRehydrateStorage: () => clearIfExpired,
  }),
);

const getExpiryMs = (): number => Date.now() + CODE_MINUTES * 60_000;

export function startCodeRequest(recipient: string): void {
  useCodeRequest.setState({ recipient, expiresAtMs: getExpiryMs() });
}

export function extendCodeRequest(): void {
  useCodeRequest.setState({ expiresAtMs: getExpiryMs() });
}

export function clearCodeRequest(): void {
  useCodeRequest.setState({ recipient: null });
}

function clearIfExpired(state?: CodeRequestState): void {
  if (state?.recipient && state.expiresAtMs <= Date.now()) clearCodeRequest();
}
