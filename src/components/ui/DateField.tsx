import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { bindField } from './bind-field';
import { BrowserInput } from './BrowserInput';
import type { DateProps } from './date-props';
import { fieldBox } from './field-box';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Skeleton } from './Skeleton';

// The calendar brings every locale of dayjs with it, so it loads when it is first opened.
const DayPicker = lazy(async () => ({ default: (await import('./DayPicker')).DayPicker }));

/** Without an upper bound, a browser takes years of six digits. */
const LAST_DAY = '9999-12-31';

export function DateBox(props: DateProps): ReactElement {
  const { label, value, onChange, max = LAST_DAY, clearable, disabled } = props;
  const [open, setOpen] = useState(false);

  function choose(day: string | null): void {
    setOpen(false);
    onChange(day);
  }

  return (
    <FieldFrame {...props}>
      <View className={cn(fieldBox(props), 'gap-0 pl-0.5', !clearable && 'pr-3')}>
        <IconButton
          label="Open calendar"
          icon={Calendar}
          tone="accent"
          disabled={disabled}
          onPress={() => setOpen(true)}
        />
        <BrowserInput {...props} type="date" max={max} />
        {clearable && !!value && !disabled && (
          <IconButton label="Clear" icon={X} tone="muted" onPress={() => onChange(null)} />
        )}
      </View>
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Suspense fallback={<Skeleton rows={4} />}>
          <DayPicker {...props} onChange={choose} />
        </Suspense>
      </Sheet>
    </FieldFrame>
  );
}

export const DateField = bindField(DateBox);
