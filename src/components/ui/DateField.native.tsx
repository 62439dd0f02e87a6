import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { formatDate } from '@/lib/format';
import { bindField } from './bind-field';
import { DAY_FORMAT, type DateProps } from './date-props';
import { SystemPicker } from './SystemPicker';

function nearestToToday(min?: string, max?: string): string {
  const today = dayjs().format(DAY_FORMAT);
  if (min && today < min) return min;
  return max && today > max ? max : today;
}

export function DateBox({ value, onChange, min, max, clearable, ...field }: DateProps): ReactElement {
  return (
    <SystemPicker
      {...field}
      mode="date"
      text={value ? formatDate(value) : undefined}
      startAt={dayjs(value || nearestToToday(min, max)).toDate()}
      limits={{
        minimumDate: min ? dayjs(min).toDate() : undefined,
        maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
      }}
      onChange={(date) => onChange(dayjs(date).format(DAY_FORMAT))}
      onClear={clearable ? () => onChange(null) : undefined}
    />
  );
}

export const DateField = bindField(DateBox);
