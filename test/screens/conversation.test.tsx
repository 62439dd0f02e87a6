import { randomUUID } from 'node:crypto';
import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { threadRoutes } from '@shoal/core/contract/messages';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { RootFrame } from '@/components/shell/RootFrame';
import { OutboxProvider } from '@/hooks/messages/outbox';
import { useLiveMessages } from '@/hooks/messages/realtime';
import { RealtimeProvider } from '@/hooks/realtime';
import { PartsProvider } from '@/lib/parts';
import { useSession } from '@/stores/session';
import ThreadScreen from '../../app/(app)/messages/[id]';
import { createInMemoryChatServer } from '../stand-ins/chat-server';

jest.mock('@/lib/uuid', () => ({ createUuid: () => jest.requireActual('node:crypto').randomUUID() }));

const USER = { id: randomUUID(), role: 'talent', display_name: 'Inês Araújo' };
const RECRUITER = {
  id: randomUUID(),
  role: 'recruiter',
  display_name: 'Rui Costa',
  company_name: 'Douro Marine',
};
const THREAD = {
  id: randomUUID(),
  member_ids: [USER.id, RECRUITER.id],
  other: RECRUITER,
  other_read_seq: 0,
  closed_reason: null,
};
const THREAD_PATH = `/messages/${THREAD.id}`;

afterEach(() => AsyncStorage.clear());

function LiveSlot() {
  useLiveMessages();
  return <Slot />;
}

async function renderConversation() {
  const server = createInMemoryChatServer({ listThreads: () => [THREAD] });
  const listMessages = () => server.listMessages(THREAD.id);
  async function call(route) {
    if (route === threadRoutes.read) return THREAD;
    if (route === threadRoutes.history) return { items: listMessages(), next_cursor: null };
    return { messages: { alert: true } };
  }
  const parts = { api: () => ({ call }), createConnection: () => server.createConnection(USER.id) };
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  useSession.setState({ session: { access_token: 'token', user: USER } });
  const Layout = () => (
    <PartsProvider parts={parts}>
      <QueryClientProvider client={queryClient}>
        <RealtimeProvider>
          <RootFrame side="talent">
            <OutboxProvider>
              <LiveSlot />
            </OutboxProvider>
          </RootFrame>
        </RealtimeProvider>
      </QueryClientProvider>
    </PartsProvider>
  );
  renderRouter(
    { _layout: Layout, index: () => null, 'messages/[id]': ThreadScreen },
    { initialUrl: THREAD_PATH },
  );
  await screen.findByText('No messages yet');

  const recruiterConnection = server.createConnection(RECRUITER.id);
  recruiterConnection.open();
  const receiveMessage = (body) =>
    act(() => recruiterConnection.send('message:send', { thread_id: THREAD.id, body }));
  return { listMessages, receiveMessage };
}

const typeMessage = (text) => fireEvent.changeText(screen.getByPlaceholderText('Write a message'), text);

test('a sent message has one bubble when message:new precedes the acknowledgement', async () => {
  await renderConversation();

  typeMessage('Hello');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByText(/Sent$/);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('a message over 4,000 characters cannot be sent', async () => {
  await renderConversation();

  typeMessage('x'.repeat(4002));

  expect(screen.getByText(/Remove 2 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a message received in the background is marked read on return to the foreground', async () => {
  const { listMessages, receiveMessage } = await renderConversation();
  act(() => focusManager.setFocused(false));
  await receiveMessage('Are you there?');
  await screen.findByText('Are you there?');
  expect(listMessages()[0].read_at).toBeNull();

  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(listMessages()[0].read_at).not.toBeNull());
});

test('a message received on another screen shows an alert', async () => {
  const { receiveMessage } = await renderConversation();
  act(() => router.replace('/'));

  await receiveMessage('Are you there?');

  expect(await screen.findByText('New message from Rui Costa')).toBeOnTheScreen();
});

test('a draft is restored when the thread is reopened', async () => {
  await renderConversation();
  typeMessage('Unfinished');

  await act(async () => router.replace('/'));
  await act(async () => router.replace(THREAD_PATH));

  expect(await screen.findByDisplayValue('Unfinished')).toBeOnTheScreen();
});
