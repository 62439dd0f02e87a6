import { eventRoutes, type PoolEvent } from '@shoal/core/contract/events';
import { date } from '@shoal/core/contract/fields';
import type { Sent } from '@shoal/core/contract/route';
import { getMonthStart, getMonth } from '@/lib/events/months';
import { today } from '@/lib/today';
import { useFilters } from './filters';
import { keys } from './reads';
import { patchPages, useWrite } from './writes';

/** The calendar's URL parameters: `month` is YYYY-MM and `day` is YYYY-MM-DD. */
export type CalendarFilters = { month: string; day?: string; everywhere?: string };

export function useCalendarFilters(): CalendarFilters {
  const [params] = useFilters('month', 'day', 'everywhere');
  const day = date.safeParse(params.day).data;
  const monthStart = date.safeParse(getMonthStart(params.month ?? '')).data;
  const month = getMonth(day ?? monthStart ?? today());
  return { month, ...(day && { day }), ...(params.everywhere && { everywhere: params.everywhere }) };
}

export function useRsvp(): (input: Sent<typeof eventRoutes.rsvp>) => Promise<unknown> {
  return useWrite(eventRoutes.rsvp, {
    optimistic: (cache, { id, answer }) => {
      const applyAnswer = (event: PoolEvent): PoolEvent => (event.id === id ? { ...event, answer } : event);
      cache.setQueryData<PoolEvent>(
        keys.read(eventRoutes.get, { id }),
        (event) => event && applyAnswer(event),
      );
      patchPages(cache, eventRoutes.list, {}, (events) => events.map(applyAnswer));
    },
    sequential: true,
    refresh: [eventRoutes.get, eventRoutes.list, eventRoutes.days],
  });
}
