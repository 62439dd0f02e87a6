import { beforeEach, expect, test } from '@jest/globals';
import { threadRoutes } from '@shoal/core/contract/messages';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';
import { createInMemoryServer } from '../stand-ins/api/server';
import { createPoolFixture, sendDirectMessage } from '../support/api-fixtures';
import { renderApp } from './support/app';
import { enterText, pressButton, pressControl, runAndFlush, setAppState } from './support/interactions';

const server = createInMemoryServer();
let admin, talent;

beforeEach(async () => {
  ({ admin, talent } = await createPoolFixture(server));
  const thread = await talent.call(threadRoutes.open, { user_id: admin.id });
  await renderApp(server, talent, `/messages/${thread.id}`);
});

const typeMessage = (text) => enterText('Message to Marta Reis', text);
const receiveMessage = (body) => runAndFlush(() => sendDirectMessage(server, admin, talent, body));
const getUnreadCount = async () => (await talent.call(threadRoutes.countUnread, {})).count;

test('a sent message has one bubble when message:new precedes the acknowledgement', async () => {
  await typeMessage('Hello');

  await pressButton('Send');

  expect(screen.getByText(/Sent$/)).toBeOnTheScreen();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('a message over 4,000 characters cannot be sent', async () => {
  await typeMessage('x'.repeat(4002));

  expect(screen.getByText(/Remove 2 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a message received in the background is marked read on return to the foreground', async () => {
  await setAppState('background');
  await receiveMessage('Are you there?');
  expect(await getUnreadCount()).toBe(1);

  await setAppState('active');

  expect(await getUnreadCount()).toBe(0);
});

test('a message received on another screen shows an alert', async () => {
  await pressControl('link', 'Jobs');

  await receiveMessage('Are you there?');

  expect(screen.getByText('New message from Marta Reis')).toBeOnTheScreen();
});

test('a draft is restored when the thread is reopened', async () => {
  await typeMessage('Unfinished');

  await pressControl('link', 'Jobs');
  await runAndFlush(() => router.back());

  expect(screen.getByDisplayValue('Unfinished')).toBeOnTheScreen();
});

test('the tab bar is hidden only while the keyboard is open', async () => {
  const keyboardEvent = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };

  await runAndFlush(() => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(screen.queryByRole('link', { name: 'Jobs' })).not.toBeOnTheScreen();

  await runAndFlush(() => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
  expect(screen.getByRole('link', { name: 'Jobs' })).toBeOnTheScreen();
});
