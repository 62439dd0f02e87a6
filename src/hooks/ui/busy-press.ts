import { useRef, useState } from 'react';
import { ApiError } from '@shoal/core/errors';
import { toast } from '@/stores/toast';

/** Busy, and deaf to further presses, until the promise that `action` returns has settled. */
export function useBusyPress(action?: () => unknown): [busy: boolean, press: () => void] {
  const [busy, setBusy] = useState(false);
  // State alone would let a second press through before the next render.
  const running = useRef(false);

  function finish(): void {
    running.current = false;
    setBusy(false);
  }

  function press(): void {
    if (running.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.catch(showRefusal).finally(finish);
  }

  return [busy, press];
}

/** A refusal is for the user to read. Anything else is a bug, and must surface. */
export function showRefusal(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
  toast(error.message, { tone: 'bad' });
}
