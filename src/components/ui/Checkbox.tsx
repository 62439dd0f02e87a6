import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  hideLabel?: boolean;
  value: boolean | 'mixed';
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, hideLabel, value, onChange, disabled }: Props): ReactElement {
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(value !== true)}
      className={cn(
        'min-h-11 min-w-11 flex-row items-center gap-3 rounded-lg md:min-h-9 md:min-w-9',
        hideLabel && 'justify-center',
      )}
    >
      <View
        className={cn(
          'h-5 w-5 items-center justify-center rounded-md border',
          value ? 'border-accent bg-accent' : 'border-muted',
        )}
      >
        {value && <Icon icon={value === 'mixed' ? Minus : Check} size={14} tone="onAccent" />}
      </View>
      {!hideLabel && <Text className="shrink">{label}</Text>}
    </Tap>
  );
}
