import { beforeEach, describe, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountRoutes } from '@shoal/core/contract/accounts';
import { profileRoutes } from '@shoal/core/contract/profiles';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { useSession } from '@/stores/session';
import { createInMemoryServer } from '../stand-ins/api/server';
import { createAccount, createPoolFixture, createTalent, publishJob } from '../support/api-fixtures';
import { renderApp, restartApp } from './support/app';
import { device } from './support/device';
import {
  enterText,
  openLink,
  pressAndroidBack,
  pressButton,
  pressControl,
  setAppState,
} from './support/interactions';

const server = createInMemoryServer();

async function requestCode(email) {
  await enterText('E-mail', email);
  await pressButton('Send code');
}

async function signIn(email) {
  await requestCode(email);
  await enterText('Code', await server.getSignInCode(email));
}

test('the code step survives a restart', async () => {
  const { email } = await createTalent(server);
  await renderApp(server, null);
  await requestCode(email);
  await restartApp(server);
  await enterText('Code', await server.getSignInCode(email));

  expect(useSession.getState().session.user.email).toBe(email);
});

describe('a session', () => {
  let token;

  beforeEach(async () => {
    const { email } = await createTalent(server);
    await renderApp(server, null);
    await signIn(email);
    token = useSession.getState().session.access_token;
  });

  test('keeps its token in the secure store and not in AsyncStorage', async () => {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(device.secureStore.get('shoal.session')).toContain(token);
    expect(JSON.stringify(storedEntries)).not.toContain(token);
  });

  test('is restored when the app restarts offline', async () => {
    device.isOnline = false;

    await restartApp(server);

    expect(screen.getByText('Hello, Inês')).toBeOnTheScreen();
  });

  test('is removed from the secure store at sign-out', async () => {
    await pressButton(/^Account menu/);
    await pressControl('menuitem', 'Sign out');

    expect(device.secureStore.get('shoal.session')).not.toContain(token);
  });

  test('that was revoked in the background leads to sign-in on return', async () => {
    await setAppState('background');
    await server.createClient(token).call(accountRoutes.signOut, {});

    await setAppState('active');

    expect(screen.getPathname()).toBe('/sign-in');
  });
});

describe('a link', () => {
  test.each(['shoal://', 'https://shoal.example/'])(
    'that starts with %s opens its screen',
    async (prefix) => {
      const { admin, pool, talent } = await createPoolFixture(server);
      const job = await publishJob(admin, pool);
      await renderApp(server, talent);

      await openLink(`${prefix}jobs/${job.id}`);

      expect(screen.getByText(job.description)).toBeOnTheScreen();
    },
  );

  test('that is opened while signed out is followed after sign-in', async () => {
    const { email } = await createTalent(server);
    await renderApp(server, null, '/earnings?by=month');

    await signIn(email);

    expect(screen.getPathnameWithParams()).toBe('/earnings?by=month');
  });
});

describe('onboarding', () => {
  let account;

  beforeEach(async () => {
    account = await createAccount(server);
    await renderApp(server, account);
    await pressControl('link', /looking for work/);
    await enterText('Your name', 'Ana Reis');
    await enterText('Home city', 'Braga');
    await pressControl('radio', 'Contracting');
  });

  async function finishOnboarding() {
    await pressButton('Continue');
    await enterText('Skills', 'Welding');
    await pressButton('Continue');
    await pressButton('Finish');
  }

  test('check 1: ends on Home with the empty pools prompt', async () => {
    await finishOnboarding();

    expect(screen.getByText('Join a pool to see jobs')).toBeOnTheScreen();
  });

  test('leaves no sign-up screen in the stack', async () => {
    await finishOnboarding();

    expect(router.canGoBack()).toBe(false);
  });

  test('saves a skill that was typed but not added', async () => {
    await finishOnboarding();

    expect(await account.call(profileRoutes.mine, {})).toMatchObject({
      skills: [{ name: 'Welding', level: 3 }],
    });
  });

  test.each([
    ['granted', { city: 'Braga', lat: 41.15, lng: -8.61 }],
    ['blocked', { city: 'Braga', lat: null, lng: null }],
  ])('with location %s at the prompt saves %j', async (promptAnswer, expectedLocation) => {
    device.promptAnswer = promptAnswer;

    await pressControl('switch', /^Use my location/);
    await finishOnboarding();

    expect(await account.call(accountRoutes.me, {})).toMatchObject(expectedLocation);
  });

  test('offers the system settings if location was blocked earlier', async () => {
    device.permissions.location = 'blocked';

    await pressControl('switch', /^Use my location/);
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    test('goes back one step with the back button, and keeps the input', async () => {
      await pressButton('Continue');

      await pressAndroidBack();

      expect(screen.getByDisplayValue('Ana Reis')).toBeOnTheScreen();
    });

    test('asks before the back button discards the first step', async () => {
      await pressAndroidBack();

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  }
});

if (Platform.OS === 'android') {
  test('the back button returns from the code to the address', async () => {
    await renderApp(server, null);
    await requestCode('ana@example.com');

    await pressAndroidBack();

    expect(screen.getByDisplayValue('ana@example.com')).toBeOnTheScreen();
  });
}
