import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Main } from '@/components/ui/Main';
import { Text } from '@/components/ui/Text';
import { Mark } from './Mark';
import { RootFrame } from './RootFrame';

/** The fallback of the root error boundary. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // On the web the usual cause is a failed chunk download, which only a page reload retries.
  const restartApp = Platform.OS === 'web' ? (): void => window.location.reload() : retry;
  return (
    <RootFrame side="talent">
      <Main className="w-full max-w-sm flex-1 items-center justify-center gap-4 self-center px-6">
        <Mark size={56} />
        <Text variant="title" className="text-center">
          Something went wrong
        </Text>
        <Text tone="muted" className="text-center">
          Shoal could not show this screen. Check your connection. Everything that you have saved is safe.
        </Text>
        <Button label="Restart Shoal" onPress={restartApp} />
      </Main>
    </RootFrame>
  );
}
