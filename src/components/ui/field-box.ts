import { cn } from '@/lib/cn';

/** The classes of the box that every input is drawn in. */
export function fieldBox(
  { error, disabled }: { error?: string; disabled?: boolean },
  focused = false,
): string {
  return cn(
    'min-h-12 flex-row items-center gap-2.5 rounded-xl border border-edge bg-field pl-3.5 md:min-h-11 web:focus-within:border-accent-text',
    error && 'border-bad',
    focused && 'border-accent-text',
    disabled && 'opacity-50',
  );
}
