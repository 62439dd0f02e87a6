import { zodResolver } from '@hookform/resolvers/zod';
import { expect, jest, test } from '@jest/globals';
import { ApiError } from '@shoal/core/errors';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useForm } from 'react-hook-form';
import { RefreshControl, ScrollView } from 'react-native';
import { z } from 'zod';
import { AppShell } from '@/components/shell/AppShell';
import { RootFrame } from '@/components/shell/RootFrame';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Loadable } from '@/components/ui/Loadable';
import { NumberField } from '@/components/ui/NumberField';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { FontScaleProvider, useHasLargeText } from '@/hooks/ui/font-scale';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { useRefreshControl } from '@/hooks/ui/refresh-control';
import { useToasts } from '@/stores/toast';
import { flushUpdates, pressButton, pressControl, setWindowDimensions } from './support/interactions';

test('a button ignores presses until its work is done', async () => {
  let finish = () => {};
  const save = jest.fn(() => new Promise<void>((resolve) => (finish = resolve)));
  render(<Button label="Save" onPress={save} />);

  await pressButton('Save');
  await pressButton('Save');
  expect(save).toHaveBeenCalledTimes(1);

  await act(async () => finish());
  await pressButton('Save');
  expect(save).toHaveBeenCalledTimes(2);
});

test('fields show their errors, and hand the form typed values', async () => {
  const schema = z.object({
    title: z.string().min(1, 'Enter a title.'),
    openings: z.number().default(1),
    currency: z.string(),
    end: z.string().nullable(),
  });
  const save = jest.fn();
  function Form() {
    const { control, handleSubmit } = useForm({
      resolver: zodResolver(schema),
      defaultValues: { title: '', currency: 'EUR', end: '2027-03-01' },
    });
    return (
      <>
        <TextField control={control} name="title" label="Title" />
        <NumberField control={control} name="openings" label="Openings" />
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          options={['EUR', 'GBP'].map((value) => ({ value, label: value }))}
        />
        <DateField control={control} name="end" label="End" clearable />
        <Button label="Save" onPress={handleSubmit((values) => save(values))} />
      </>
    );
  }
  render(<Form />);

  await pressButton('Save');
  screen.getByRole('alert', { name: 'Enter a title.' });
  screen.getByText('Mar 1, 2027');

  fireEvent.changeText(screen.getByLabelText('Title'), 'Rigger');
  fireEvent.changeText(screen.getByLabelText('Openings'), '3');
  await pressButton('Currency: EUR');
  await pressControl('radio', 'GBP');
  await pressButton('Clear End');
  await pressButton('Save');
  expect(save.mock.calls).toEqual([[{ title: 'Rigger', openings: 3, currency: 'GBP', end: null }]]);
});

test('a sheet with unsaved changes asks before it closes', async () => {
  const close = jest.fn();
  render(
    <Sheet open dirty title="Log time" onClose={close}>
      {null}
    </Sheet>,
  );
  await flushUpdates();

  await pressButton('Close');
  await pressButton('Keep editing');
  expect(close).not.toHaveBeenCalled();

  await pressButton('Close');
  await pressButton('Discard');
  expect(close).toHaveBeenCalledTimes(1);
});

test('a failed read keeps cached data, unless access to it has gone', () => {
  const queryClient = new QueryClient();
  const failedWith = (status: number) => (
    <QueryClientProvider client={queryClient}>
      <Loadable
        query={{
          data: 'Rigger',
          error: new ApiError(status, 'No answer.'),
          refetch: async () => {},
        }}
      >
        {(title) => <Text>{title}</Text>}
      </Loadable>
    </QueryClientProvider>
  );
  render(failedWith(503));
  screen.getByText('Rigger');
  screen.getByRole('button', { name: 'Try again' });

  screen.rerender(failedWith(404));
  screen.getByText('Not available');
  expect(screen.queryByText('Rigger')).toBeNull();
});

test('an editor inside the shell asks before it is left', async () => {
  function Editor() {
    useLeaveGuard(true);
    return <Screen title="Edit" back="/" />;
  }
  const app = renderRouter({
    _layout: () => (
      <RootFrame side="talent">
        <AppShell role="talent" name="Ada Okoye" badges={{ notices: 0, messages: 2 }} onSignOut={() => {}}>
          <Stack screenOptions={{ headerShown: false }} />
        </AppShell>
      </RootFrame>
    ),
    index: () => <Screen title="Today" />,
    edit: Editor,
  });
  await screen.findByRole('link', { name: 'Messages, 2 unread' });

  act(() => router.push('/edit'));
  await pressButton('Back');
  expect(app.getPathname()).toBe('/edit');
  await pressButton('Discard');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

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

test('a progress bar passes whole numbers to the native accessibility value', () => {
  render(<ProgressBar label="Uploading" value={0.375} max={1} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ min: 0, max: 100, now: 38 });
});

test('pressing a button dismisses the error toast of the previous attempt', async () => {
  const save = jest.fn<() => Promise<void>>().mockRejectedValueOnce(new ApiError(0, 'No answer.'));
  render(<Button label="Save" onPress={save} />);
  await pressButton('Save');
  expect(useToasts.getState().shown).toHaveLength(1);

  await pressButton('Save');

  expect(useToasts.getState().shown).toEqual([]);
});

test.each([
  { fontScale: 1, lineCount: 2 },
  { fontScale: 2, lineCount: 4 },
])('at a font scale of $fontScale, two-line text may use $lineCount lines', ({ fontScale, lineCount }) => {
  setWindowDimensions({ fontScale });

  render(<Text numberOfLines={2}>Hull welder</Text>, { wrapper: FontScaleProvider });

  expect(screen.getByText('Hull welder')).toHaveProp('numberOfLines', lineCount);
});

test('a row wraps when text is enlarged', () => {
  setWindowDimensions({ fontScale: 2 });

  render(<WrappingRow testID="row" />, { wrapper: FontScaleProvider });

  expect(screen.getByTestId('row')).toHaveStyle({ flexWrap: 'wrap' });
});

test("a row's text column has a flex basis and does not shrink, so that Yoga wraps the row", () => {
  setWindowDimensions({ fontScale: 2 });

  render(<WrappingRow />, { wrapper: FontScaleProvider });

  const [textColumn] = screen.toJSON().children;
  expect(textColumn.props.style).toEqual({ flexBasis: 176, flexGrow: 1, maxWidth: '100%' });
});

test("Android's 32-bit font scale of 1.3 counts as large text", () => {
  setWindowDimensions({ fontScale: Math.fround(1.3) });

  const { result } = renderHook(useHasLargeText, { wrapper: FontScaleProvider });

  expect(result.current).toBe(true);
});

test('in a short window, the tabs are in a menu of the top bar', async () => {
  setWindowDimensions({ height: 330 });
  renderRouter({
    index: () => (
      <AppShell role="talent" name="Ada Okoye" badges={{ notices: 0, messages: 0 }} onSignOut={() => {}}>
        {null}
      </AppShell>
    ),
  });
  expect(screen.queryByRole('link', { name: 'Work' })).toBeNull();

  await pressButton('More');

  expect(screen.getByRole('menuitem', { name: 'Work' })).toBeOnTheScreen();
});
