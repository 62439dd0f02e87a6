import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { bindField, type InputProps } from './bind-field';
import { FieldFrame } from './FieldFrame';
import { Tap } from './Tap';
import { Text } from './Text';

export function Toggle({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  className,
}: InputProps<boolean>): ReactElement {
  return (
    <FieldFrame label={label} hideLabel error={error} className={className}>
      <Tap
        role="switch"

        aria-checked={!!value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="-mx-2 min-h-11 flex-row items-center gap-4 rounded-xl px-2 py-1"
      >
        <View className="shrink grow">
          <Text variant="strong">{label}</Text>
          {!!hint && <Text variant="small">{hint}</Text>}
        </View>
        <View
          className={cn(
            'h-7 w-12 justify-center rounded-full px-0.5',
            value ? 'items-end bg-accent' : 'items-start bg-edge',
          )}
        >
          <View className={cn('h-6 w-6 rounded-full', value ? 'bg-white' : 'bg-muted')} />
        </View>
      </Tap>
    </FieldFrame>
  );
}

export const ToggleField = bindField(Toggle);
