import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { cn } from '@/lib/cn';

/**
 * Shows a spinner while a route's chunk loads on the web. Expo Router renders nothing then, and ignores a custom
 * `SuspenseFallback` for async routes, so public/index.html draws the spinner in any empty `.route-container`.
 */
export function RouteContainer({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className={cn('flex-1', Platform.OS === 'web' && 'route-container', className)}>{children}</View>
  );
}
