import { useQuery } from '@tanstack/react-query';
import { type ComponentType, createElement, type ReactElement } from 'react';
import { View } from 'react-native';
import { createUnreachableError } from '@/services/api-error';
import { Loadable } from './Loadable';

interface Props<Name extends string> {
  importModule: () => Promise<Record<NoInfer<Name>, ComponentType>>;
  /** Must be unique in the app, because it is the cache key of the module. */
  exportName: Name;
}

/**
 * Renders a component from a module that is a separate chunk on the web. Unlike `React.lazy`, it offers a retry
 * when the download fails, and it avoids the 300 ms for which React holds a `Suspense` fallback.
 */
export function LazyComponent<Name extends string>({ importModule, exportName }: Props<Name>): ReactElement {
  const moduleQuery = useQuery({
    queryKey: ['module', exportName],
    queryFn: () => importModule().catch(() => Promise.reject(createUnreachableError())),
    staleTime: 'static',
    meta: { transient: true },
  });
  if (moduleQuery.data) return createElement(moduleQuery.data[exportName]);
  return (
    <View className="p-4">
      <Loadable query={moduleQuery}>{() => null}</Loadable>
    </View>
  );
}
