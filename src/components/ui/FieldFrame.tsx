import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnounce } from '@/hooks/ui/announce';
import { cn } from '@/lib/cn';
import type { InputProps } from './bind-field';
import { Text } from './Text';

interface Props extends Pick<InputProps<unknown>, 'label' | 'hideLabel' | 'hint' | 'error' | 'className'> {
  /** Shown across from the label. */
  aside?: string;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  aside,
  className,
  children,
}: Props): ReactElement {
  useAnnounce(error);
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && (
        <View className="flex-row justify-between gap-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {!!aside && (
            <Text variant="label" tone="accent">
              {aside}
            </Text>
          )}
        </View>
      )}
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="small" tone="bad">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant="small">{hint}</Text>}
    </View>
  );
}
