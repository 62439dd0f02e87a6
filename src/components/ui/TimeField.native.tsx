import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { formatTime } from '@/lib/format';
import { bindField, type InputProps } from './bind-field';
import { SystemPicker } from './SystemPicker';

/** The picker needs a whole date. On this day no clocks changed, so it has every time of day. */
const PLAIN_DAY = '2001-01-10';

export function TimeBox({ value, onChange, ...field }: InputProps<string | null>): ReactElement {
  const time = dayjs(`${PLAIN_DAY}T${value || '09:00'}`).toDate();
  return (
    <SystemPicker
      {...field}
      mode="time"
      text={value ? formatTime(time) : undefined}
      startAt={time}
      onChange={(date) => onChange(dayjs(date).format('HH:mm'))}
    />
  );
}

export const TimeField = bindField(TimeBox);
