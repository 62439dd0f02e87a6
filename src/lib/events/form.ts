import { eventFields, type PoolEvent } from '@shoal/core/contract/events';
import { byRule, date, timeZone } from '@shoal/core/contract/fields';
import { invalid } from '@shoal/core/errors';
import { parseDegrees, writeDegrees } from '@shoal/core/rules/coordinates';
import { dateIn } from '@shoal/core/rules/dates';
import { validateEventTimes } from '@shoal/core/rules/events';
import { instantAt, timeIn } from '@shoal/core/rules/wall-clock';
import { z } from 'zod';

const timeOfDay = z.iso.time({ precision: -1, error: 'Enter a time.' });

function toInstant(timeZoneName: string, day: string, time: string, errorField: string): string {
  const instant = instantAt(timeZoneName, day, time);
  if (!instant) throw invalid('The clocks go forward that day and skip this time.', errorField);
  return instant.toISOString();
}

const scheduleFormSchema = z
  .object({
    start_date: date,
    start_time: timeOfDay,
    end_date: date,
    end_time: timeOfDay,
    time_zone: timeZone,
  })
  .transform(
    byRule(({ time_zone, ...input }) => {
      const starts_at = toInstant(time_zone, input.start_date, input.start_time, 'start_time');
      const ends_at = toInstant(time_zone, input.end_date, input.end_time, 'end_time');
      return validateEventTimes({ starts_at, ends_at, time_zone }, 'end_time');
    }),
  );

export const coordinatesFormSchema = z.object({
  lat: z.string().transform(byRule((input) => parseDegrees(input, 90))),
  lng: z.string().transform(byRule((input) => parseDegrees(input, 180))),
});

export const audienceFormSchema = eventFields
  .pick({ city: true, radius_km: true })
  .extend({ pool_id: z.guid('Choose a pool.'), ...coordinatesFormSchema.shape });

/** An intersection, so that the schedule's cross-field rule runs while the fields of later steps are still empty. */
export const eventFormSchema = eventFields
  .pick({ title: true, description: true, venue: true })
  .and(scheduleFormSchema)
  .and(audienceFormSchema);
export type EventFormValues = z.input<typeof eventFormSchema>;
export type EventFormOutput = z.output<typeof eventFormSchema>;

export function buildDefaultFormValues(time_zone: string, pool_id = '', day?: string): EventFormValues {
  const start_date = date.catch('').parse(day);
  return {
    title: '',
    description: '',
    start_date,
    start_time: '18:00',
    end_date: start_date,
    end_time: '20:00',
    time_zone,
    venue: '',
    city: '',
    lat: '',
    lng: '',
    pool_id,
    radius_km: 25,
  };
}

export function toFormValues(event: PoolEvent): EventFormValues {
  const [start, end] = [new Date(event.starts_at), new Date(event.ends_at)];
  return {
    ...event,
    start_date: event.starts_on,
    start_time: timeIn(event.time_zone, start),
    end_date: dateIn(event.time_zone, end),
    end_time: timeIn(event.time_zone, end),
    lat: writeDegrees(event.lat),
    lng: writeDegrees(event.lng),
  };
}

/** Copies `event` for a new event. The dates are left empty, so that the user must choose them. */
export function toDuplicateFormValues(event: PoolEvent): EventFormValues {
  return { ...toFormValues(event), start_date: '', end_date: '' };
}
