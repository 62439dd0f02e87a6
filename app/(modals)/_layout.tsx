import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SignedIn } from '@/components/accounts/SignedIn';
import { RouteContainer } from '@/components/ui/RouteContainer';

export default function EditorLayout(): ReactElement {
  return (
    <SignedIn>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <RouteContainer>{children}</RouteContainer>}
      />
    </SignedIn>
  );
}
