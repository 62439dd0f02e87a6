import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { assignmentRoutes } from '@shoal/core/contract/assignments';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { renderRouter } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { RootFrame } from '@/components/shell/RootFrame';
import { QueueProvider } from '@/hooks/entries/queue';
import { RealtimeProvider } from '@/hooks/realtime';
import { PartsProvider } from '@/lib/parts';
import { createQueryClient } from '@/lib/query-cache';
import { unreachable } from '@/services/api-error';
import { startSession } from '@/stores/session';
import Work from '../../app/(app)/work';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));
jest.mock('@/services/photos', () => ({ preparePhoto: async (photo) => photo }));

const ASSIGNMENT = {
  id: 'assignment',
  job_title: 'Hull welder',
  company_name: 'Douro Marine',
  talent_id: 'talent',
  approver_id: 'approver',
  approver_name: 'Marta Reis',
  start_date: '2020-01-01',
  end_date: '2099-12-31',
  hourly_rate: '20.00',
  rates: [],
  overtime: null,
  currency: 'EUR',
  time_zone: 'UTC',
  week_starts_on: 1,
  status: 'active',
};

/** Every request fails, except the one for the assignment list. */
async function callOfflineApi(route) {
  if (route === assignmentRoutes.list) return { items: [ASSIGNMENT], next_cursor: null };
  throw unreachable();
}

async function renderWorkScreen() {
  await AsyncStorage.clear();
  startSession({ access_token: 'token', user: { id: 'talent', role: 'talent' } });
  const queryClient = createQueryClient();
  const parts = {
    api: () => ({ call: callOfflineApi }),
    createConnection: () => ({ open() {}, close() {}, on: () => () => {} }),
  };
  renderRouter({
    index: () => (
      <PartsProvider parts={parts}>
        <QueryClientProvider client={queryClient}>
          <RealtimeProvider>
            <RootFrame side="talent">
              <QueueProvider>
                <Work />
              </QueueProvider>
            </RootFrame>
          </RealtimeProvider>
        </QueryClientProvider>
      </PartsProvider>
    ),
  });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('hours saved offline count towards the expected pay', async () => {
  await renderWorkScreen();
  await pressButton('Add hours');
  fireEvent.changeText(screen.getByLabelText('Hours'), '7:30');
  await pressButton('Save');
  expect(await screen.findByText('€150.00')).toBeTruthy();
});

test('denied camera access offers to open the settings', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await renderWorkScreen();
  await pressButton('Add expense');
  await pressButton('Camera');
  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a camera receipt is copied from the cache to the documents directory', async () => {
  const cachedPhoto = new File(Paths.cache, 'photo.jpeg');
  cachedPhoto.write('taxi receipt');
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [{ uri: cachedPhoto.uri }] });
  await renderWorkScreen();
  await pressButton('Add expense');
  fireEvent.changeText(screen.getByLabelText('Amount'), '40');
  await pressButton('Camera');
  await pressButton('Save');
  await screen.findByText('€40.00 · Travel');

  cachedPhoto.delete();
  const [storedReceipt] = new Directory(Paths.document, 'receipts').list();
  expect(await storedReceipt.text()).toBe('taxi receipt');
});
