import { create } from 'zustand';
import type { Tone } from '../lib/theme';

interface ToastOptions {
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

export interface Toast extends ToastOptions {
  message: string;
}

const MOST_AT_ONCE = 3;

export const useToasts = create<{ shown: Toast[] }>(() => ({ shown: [] }));

/** Shows a passing message. The same words are never shown twice at once. */
export function toast(message: string, options: ToastOptions = {}): void {
  dismissToast(message);
  useToasts.setState(({ shown }) => ({ shown: [...shown, { message, ...options }].slice(-MOST_AT_ONCE) }));
}

export function dismissToast(message: string): void {
  useToasts.setState(({ shown }) => ({ shown: shown.filter((other) => other.message !== message) }));
}

export function dismissErrorToasts(): void {
  for (const { tone, message } of useToasts.getState().shown) {
    if (tone === 'bad') dismissToast(message);
  }
}
