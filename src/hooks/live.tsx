import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
} from 'react';
import { useParts } from '@/lib/parts';
import type { LineEvents, LiveLine } from '@/services/live-line';
import { useSession } from '@/stores/session';

const LineContext = createContext<LiveLine | null>(null);

/** The one owner of the line: it is open for as long as this is mounted and the session lasts. */
export function LineProvider({ children }: { children: ReactNode }): ReactElement {
  const parts = useParts();
  const token = useSession(({ session }) => session?.access_token);
  const line = useMemo(() => (token ? parts.line(token) : null), [parts, token]);
  useEffect(() => {
    line?.open();
    return () => line?.close();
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
