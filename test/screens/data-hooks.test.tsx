import { afterEach, expect, jest, test } from '@jest/globals';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { ApiError } from '@shoal/core/errors';
import { focusManager, notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useMoveCards } from '@/hooks/pipeline';
import { useAllPages, usePages } from '@/hooks/reads';
import { PartsProvider } from '@/lib/parts';
import { createQueryClient } from '@/lib/query-cache';
import { today } from '@/lib/today';

const boardQuery = { id: 'job-id', q: '' };
const client = createQueryClient();
const handleRead = jest.fn(async ({ cursor }) =>
  cursor ? { items: [{ id: 'b' }], next_cursor: null } : { items: [{ id: 'a' }], next_cursor: 'page 2' },
);
const handleMove = jest.fn(async () => ({}));
const api = { call: (route, input) => (route === pipelineRoutes.list ? handleRead(input) : handleMove()) };
const parts = { api: () => api };

// By default React Query notifies components in a timer, which would fire after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

afterEach(() => client.clear());

function Providers({ children }) {
  return (
    <PartsProvider parts={parts}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </PartsProvider>
  );
}

async function renderLoadedHook(useHook) {
  const { result } = renderHook(useHook, { wrapper: Providers });
  await waitFor(() => expect(client.isFetching()).toBe(0));
  handleRead.mockClear();
  return result;
}

const useColumn = (stage) => usePages(pipelineRoutes.list, { ...boardQuery, stage });

/** Mounts three columns, and returns a function that moves a card between two stages. */
function useBoard() {
  useColumn('sourced');
  useColumn('interested');
  useColumn('shortlisted');
  const moveCards = useMoveCards(boardQuery, () => undefined);
  return (fromStage, toStage) =>
    moveCards([{ id: 'card-id', talent_name: 'Ada', stage: fromStage }], toStage);
}

const getRefetchedStages = () => handleRead.mock.calls.map(([{ stage }]) => stage);

test('a move refetches only its source and target columns', async () => {
  const moveCard = await renderLoadedHook(useBoard);
  await act(() => moveCard.current('sourced', 'shortlisted'));
  expect(getRefetchedStages()).toEqual(['sourced', 'shortlisted']);
});

test('a move that fails refetches every column', async () => {
  const moveCard = await renderLoadedHook(useBoard);
  handleMove.mockRejectedValueOnce(new ApiError(409, 'The card has moved.'));
  await act(() => moveCard.current('sourced', 'shortlisted').catch(() => undefined));
  expect(getRefetchedStages()).toEqual(['sourced', 'interested', 'shortlisted']);
});

test('overlapping moves refetch every column once', async () => {
  const moveCard = await renderLoadedHook(useBoard);
  await act(() =>
    Promise.all([moveCard.current('interested', 'shortlisted'), moveCard.current('sourced', 'shortlisted')]),
  );
  expect(getRefetchedStages()).toEqual(['sourced', 'interested', 'shortlisted']);
});

test('a refetch that returns the same items renders nothing', async () => {
  const useList = jest.fn(() => ({ ...useColumn('sourced') }));
  const list = await renderLoadedHook(useList);
  useList.mockClear();
  await act(() => list.current.refetch());
  expect(useList).not.toHaveBeenCalled();
});

test('a component with unchanged data renders the new date on return from the background', async () => {
  const renderedDate = await renderLoadedHook(() => {
    useColumn('sourced');
    return today();
  });
  await act(async () => focusManager.setFocused(false));
  jest.setSystemTime(new Date('2040-03-05T12:00:00'));
  await act(async () => focusManager.setFocused(true));
  expect(renderedDate.current).toBe('2040-03-05');
});

test('a page that is requested during a refetch is loaded after it', async () => {
  const list = await renderLoadedHook(() => useColumn('sourced'));
  await act(() => Promise.all([list.current.refetch(), list.current.fetchNextPage()]));
  expect(list.current.data).toEqual([{ id: 'a' }, { id: 'b' }]);
});

test('useAllPages loads every page', async () => {
  const list = await renderLoadedHook(() => useAllPages(pipelineRoutes.list, boardQuery));
  await waitFor(() => expect(list.current.data).toEqual([{ id: 'a' }, { id: 'b' }]));
});
