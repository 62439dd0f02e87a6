import { expect, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';
import { useRefreshControl } from '@/hooks/refresh-control';

test('the pull-to-refresh indicator is visible until the refetch resolves', async () => {
  let resolveRefetch = () => {};
  const refetch = () => new Promise<void>((resolve) => (resolveRefetch = resolve));
  function RefreshableView() {
    return <ScrollView refreshControl={useRefreshControl(refetch)} />;
  }
  render(<RefreshableView />);
  const refreshControl = screen.UNSAFE_getByType(RefreshControl);

  fireEvent(refreshControl, 'refresh');
  expect(refreshControl.props.refreshing).toBe(true);

  await act(async () => resolveRefetch());
  expect(refreshControl.props.refreshing).toBe(false);
});
