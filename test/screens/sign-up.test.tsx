import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';
import { CacheProvider } from '@/components/accounts/CacheProvider';
import { SignedIn } from '@/components/accounts/SignedIn';
import { RootFrame } from '@/components/shell/RootFrame';
import { Text } from '@/components/ui/Text';
import { RealtimeProvider } from '@/hooks/realtime';
import { PartsProvider } from '@/lib/parts';
import { useSession } from '@/stores/session';
import OnboardingRoute from '../../app/(auth)/onboarding';
import SignIn from '../../app/(auth)/sign-in';
import Welcome from '../../app/(auth)/welcome';
import { createInMemoryChatServer } from '../stand-ins/chat-server';

jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(async () => {}),
}));

const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

const enterText = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

/** Renders the sign-up routes against a stub API, and returns its handlers by path. */
function renderSignUp() {
  let user = { id: '1', email: 'ana@example.com', role: null };
  const handlers = {
    '/auth/code': () => ({}),
    '/auth/verify': () => ({ access_token: 'token-1', user }),
    '/me': () => user,
    '/me/invitations': () => ({ items: [], next_cursor: null }),
    '/suggestions/cities': () => ({ names: [] }),
    '/suggestions/skills': () => ({ names: [] }),
    '/me/profile': jest.fn(() => {
      user = { ...user, role: 'talent' };
    }),
  };
  const client = { call: async (route, input) => handlers[route.path](input) };
  const parts = {
    api: () => client,
    createConnection: () => createInMemoryChatServer().createConnection(user.id),
  };
  renderRouter({
    _layout: () => (
      <PartsProvider parts={parts}>
        <CacheProvider>
          <RealtimeProvider>
            <RootFrame side="talent">
              <Stack screenOptions={{ headerShown: false }} />
            </RootFrame>
          </RealtimeProvider>
        </CacheProvider>
      </PartsProvider>
    ),
    index: () => (
      <SignedIn>
        <Text>Home</Text>
      </SignedIn>
    ),
    'sign-in': SignIn,
    welcome: Welcome,
    onboarding: OnboardingRoute,
  });
  return handlers;
}

async function signIn() {
  await enterText('E-mail', 'ana@example.com');
  await pressControl('button', 'Send code');
  await enterText('Code', '012345');
}

async function completeOnboarding() {
  await pressControl('link', /looking for work/);
  await enterText('Your name', 'Ana Reis');
  await enterText('Home city', 'Porto');
  await pressControl('radio', 'Contracting');
  await pressControl('button', 'Continue');
  await enterText('Skills', 'Welding');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Finish');
  await screen.findByText('Home');
}

beforeEach(() => {
  useSession.setState({ session: null });
});

test('the access token is written to the secure store', async () => {
  renderSignUp();
  await signIn();
  expect(setItemAsync).toHaveBeenLastCalledWith('shoal.session', expect.stringContaining('token-1'));
});

test('a skill that was typed but not added is saved', async () => {
  const handlers = renderSignUp();
  await signIn();
  await completeOnboarding();
  expect(handlers['/me/profile']).toHaveBeenCalledWith(
    expect.objectContaining({ skills: [{ name: 'Welding', level: 3 }] }),
  );
});

test('finishing onboarding leaves no sign-up screen in the stack', async () => {
  renderSignUp();
  await signIn();
  await completeOnboarding();
  expect(router.canGoBack()).toBe(false);
});
