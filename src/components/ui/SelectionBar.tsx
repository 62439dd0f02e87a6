import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/hooks/ui/font-scale';
import { useLayout } from '@/hooks/ui/layout';
import { formatCount } from '@/lib/format';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Below this width the count stands alone, so that it shares a row with the buttons. */
const MIN_WIDTH_FOR_LABEL = 360;

interface Props {
  selectedCount: number;
  onClear: () => void;
  children: ReactNode;
}

/** A screen's footer while rows are selected. `children` are the bulk actions. */
export function SelectionBar({ selectedCount, onClear, children }: Props): ReactElement {
  const isCompact = useLayout().width / useFontScale() < MIN_WIDTH_FOR_LABEL;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 md:flex-1">
      <View className="-ml-3 flex-row items-center">
        <IconButton label="Clear selection" icon={X} onPress={onClear} />
        <Text variant="label" aria-live="polite">
          {isCompact ? formatCount(selectedCount) : `${formatCount(selectedCount)} selected`}
        </Text>
      </View>
      <View className="max-w-full grow flex-row flex-wrap justify-end gap-2 md:grow-0">{children}</View>
    </View>
  );
}
