import { type QueryClient, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { type ComponentType, createElement, type ReactElement } from 'react';
import { View } from 'react-native';
import { Loadable } from '@/components/ui/Loadable';
import { createUnreachableError } from '@/services/api-error';

/** Each is a separate chunk on the web, because Expo Router downloads every layout at startup. */
const LIST_LOADERS = {
  CompanyPools: async () => (await import('@/components/pools/CompanyPools')).CompanyPools,
  MonthAgenda: async () => (await import('@/components/events/MonthAgenda')).MonthAgenda,
  NewsFeed: async () => (await import('@/components/news/NewsFeed')).NewsFeed,
  PayRunList: async () => (await import('@/components/payroll/PayRunList')).PayRunList,
  PoolFinder: async () => (await import('@/components/pools/PoolFinder')).PoolFinder,
  StaffJobList: async () => (await import('@/components/jobs/StaffJobList')).StaffJobList,
  TalentJobList: async () => (await import('@/components/jobs/TalentJobList')).TalentJobList,
  TalentSearch: async () => (await import('@/components/search/TalentSearch')).TalentSearch,
  ThreadList: async () => (await import('@/components/messages/ThreadList')).ThreadList,
} satisfies Record<string, () => Promise<ComponentType>>;

type ListName = keyof typeof LIST_LOADERS;

function getQueryOptions(name: ListName): UseQueryOptions<ComponentType> {
  return {
    queryKey: ['module', name],
    queryFn: () => LIST_LOADERS[name]().catch(() => Promise.reject(createUnreachableError())),
    staleTime: 'static',
    meta: { transient: true },
  };
}

/** Never rejects: after a failure `AreaList` requests the chunk again. */
export async function preloadAreaLists(queryClient: QueryClient): Promise<void> {
  for (const name of Object.keys(LIST_LOADERS) as ListName[])
    await queryClient.prefetchQuery(getQueryOptions(name));
}

/**
 * The `list` of a `ListDetail`. Unlike `React.lazy`, it offers a retry when the download fails, and it avoids the
 * 300 ms for which React holds a `Suspense` fallback.
 */
export function AreaList({ name }: { name: ListName }): ReactElement {
  const componentQuery = useQuery(getQueryOptions(name));
  if (componentQuery.data) return createElement(componentQuery.data);
  return (
    <View className="p-4">
      <Loadable query={componentQuery}>{() => null}</Loadable>
    </View>
  );
}
