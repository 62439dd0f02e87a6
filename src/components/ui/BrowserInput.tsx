import type { ReactElement } from 'react';
import { cn } from '@/lib/cn';
import type { DateProps } from './date-props';

/** Web only: the browser's date or time input, which is typed in the order of the reader's locale. */
export function BrowserInput({
  type,
  label,
  value,
  onChange,
  onBlur,
  focusRef,
  min,
  max,
  error,
  disabled,
}: DateProps & { type: 'date' | 'time' }): ReactElement {
  return (
    <input
      ref={focusRef}
      type={type}
      aria-label={label}
      aria-invalid={!!error}
      disabled={disabled}
      min={min}
      max={max}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      onBlur={onBlur}
      className={cn(
        'min-w-0 flex-1 self-stretch bg-transparent font-body text-base',
        value ? 'text-ink' : 'text-muted',
      )}
    />
  );
}
