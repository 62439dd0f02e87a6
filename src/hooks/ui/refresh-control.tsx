import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/lib/theme';

/** The `refreshControl` prop of a scroll view. It is undefined without `refetch`, and on the web, which has no such gesture. */
export function useRefreshControl(
  refetch?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch || Platform.OS === 'web') return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };

  return <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={colors.muted} />;
}
