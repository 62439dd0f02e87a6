import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SignedIn } from '@/components/accounts/SignedIn';

export default function EditorLayout(): ReactElement {
  return (
    <SignedIn>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedIn>
  );
}
