import { z } from 'zod';
import { decimal } from './fields';

export const datedRate = z.object({ from_date: z.string(), hourly_rate: decimal });

export const overtime = z.object({
  daily_hours: decimal.nullable(),
  weekly_hours: decimal.nullable(),
  multiplier: decimal,
});
