import Clock from 'lucide-react-native/icons/clock';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Day } from '@/lib/week';
import type { NewEntry } from './form-props';

/** Opens an entry form on the latest loggable date in `days`. */
export function AddButtons({
  days,
  onOpen,
}: {
  days: Day[];
  onOpen: (target: NewEntry) => void;
}): ReactElement | null {
  const date = days.filter(({ isLoggable }) => isLoggable).at(-1)?.date;
  if (!date) return null;
  const buttonProps = { variant: 'secondary', small: true, className: 'grow md:min-h-10' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        label="Add hours"
        icon={Clock}
        onPress={() => onOpen({ kind: 'time', date })}
      />
      <Button
        {...buttonProps}
        label="Add expense"
        icon={Receipt}
        onPress={() => onOpen({ kind: 'expense', date })}
      />
    </View>
  );
}
