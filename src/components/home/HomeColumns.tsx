import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Side by side on a desktop; on a phone the main column comes first. */
export function HomeColumns({ main, side }: { main: ReactNode; side: ReactNode }): ReactElement {
  return (
    <View className="gap-4 lg:flex-row lg:items-start lg:gap-6">
      <View className="gap-4 lg:flex-[3]">{main}</View>
      {!!side && <View className="gap-4 lg:flex-[2]">{side}</View>}
    </View>
  );
}
