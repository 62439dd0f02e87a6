import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Stands in for `rows` cards while they load. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-2 web:motion-safe:animate-pulse">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3 rounded-2xl border border-line bg-card p-4">
          <View className="h-10 w-10 rounded-xl bg-raised" />
          <View className="flex-1 gap-2.5">
            <View className="h-3.5 w-3/5 rounded-full bg-raised" />
            <View className="h-3 w-2/5 rounded-full bg-raised/60" />
          </View>
        </View>
      ))}
    </View>
  );
}
