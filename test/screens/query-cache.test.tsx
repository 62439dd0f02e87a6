import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@shoal/core/errors';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { createQueryClient, flushCache } from '@/lib/query-cache';

const queryKey = ['notices'];
const client = createQueryClient();

afterEach(() => client.clear());

/** Loads `pageCount` pages as a mounted list does, and returns the function that unmounts it. */
async function mountList(pageCount) {
  const observer = new InfiniteQueryObserver(client, {
    queryKey,
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_lastPage, pages) => pages.length + 1,
  });
  const unmount = observer.subscribe(() => undefined);
  await observer.refetch();
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) await observer.fetchNextPage();
  return unmount;
}

test('an unmounted list retains only its first two pages', async () => {
  const unmount = await mountList(5);
  unmount();
  expect(client.getQueryData(queryKey)).toEqual({ pages: ['page 1', 'page 2'], pageParams: [1, 2] });
});

test('a list retains every page while another screen still shows it', async () => {
  const unmountFirst = await mountList(1);
  await mountList(5);
  unmountFirst();
  expect(client.getQueryData(queryKey).pages).toHaveLength(5);
});

test('only the first two pages of a mounted list are written to storage', async () => {
  await mountList(5);
  await flushCache(client, 'user-id');
  const { clientState } = JSON.parse(await AsyncStorage.getItem('shoal.cache'));
  expect(clientState.queries[0].state.data.pages).toEqual(['page 1', 'page 2']);
});

test.each([
  { status: 0, requestCount: 3 },
  { status: 500, requestCount: 1 },
])(
  'a read that fails with status $status makes $requestCount request(s)',
  async ({ status, requestCount }) => {
    const queryFn = jest.fn(() => Promise.reject(new ApiError(status, 'Failed.')));

    void client.prefetchQuery({ queryKey, queryFn });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(queryFn).toHaveBeenCalledTimes(requestCount);
  },
);
