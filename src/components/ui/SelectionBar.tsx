import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/lib/format';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  selectedCount: number;
  onClear: () => void;
  children: ReactNode;
}

/** A screen's footer while rows are selected. `children` are the bulk actions. */
export function SelectionBar({ selectedCount, onClear, children }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 md:flex-1">
      <View className="-ml-3 flex-row items-center">
        <IconButton label="Clear selection" icon={X} onPress={onClear} />
        <Text variant="label" aria-live="polite">{`${formatCount(selectedCount)} selected`}</Text>
      </View>
      <View className="max-w-full grow flex-row flex-wrap gap-2 md:grow-0">{children}</View>
    </View>
  );
}
