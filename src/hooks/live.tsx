import type { Route } from '@shoal/core/contract/route';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import { useParts } from '@/lib/parts';
import type { LineEvents, LiveLine } from '@/services/live-line';
import { useSession } from '@/stores/session';
import { keys } from './reads';

const LineContext = createContext<LiveLine | null>(null);

/** The one owner of the line: it is open for as long as this is mounted and the session lasts. */
export function LineProvider({ children }: { children: ReactNode }): ReactElement {
  const parts = useParts();
  const token = useSession(({ session }) => session?.access_token);
  const line = useMemo(() => (token ? parts.line(token) : null), [parts, token]);
  useEffect(() => {
    line?.open();
    const hurry = (isBack: boolean): void => void (isBack && line?.open());
    const stops = [onlineManager.subscribe(hurry), focusManager.subscribe(hurry)];
    return () => {
      stops.forEach((stop) => stop());
      line?.close();
    };
  }, [line]);
  return <LineContext value={line}>{children}</LineContext>;
}

export function useLine(): LiveLine {
  const line = use(LineContext);
  if (!line) throw new Error('There is no line here: nobody is signed in.');
  return line;
}

export function useLineEvent<Event extends keyof LineEvents>(
  event: Event,
  listener: LineEvents[Event],
): void {
  const line = useLine();
  const hear = useEffectEvent(listener as (...values: unknown[]) => void);
  useEffect(() => line.on(event, (...values: unknown[]) => hear(...values)), [line, event]);
}

const BURST_MS = 150;

/** A function that refreshes the reads of these routes, or all reads, once for a burst of calls. */
export function useRefreshSoon(routes?: Route[]): () => void {
  const cache = useQueryClient();
  const isDue = useRef(false);
  return () => {
    if (isDue.current) return;
    isDue.current = true;
    setTimeout(() => {
      isDue.current = false;
      for (const queryKey of routes?.map(keys.all) ?? [[]]) void cache.invalidateQueries({ queryKey });
    }, BURST_MS);
  };
}
