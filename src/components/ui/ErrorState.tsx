import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ApiError } from '@shoal/core/errors';
import { EmptyState } from './EmptyState';

/** The thing is gone or no longer the reader's to see, so a cached copy must not be shown. */
export function isUnavailable(error: Error | null): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => unknown }): ReactElement {
  return (
    <View role="alert">
      {isUnavailable(error) ? (
        <EmptyState
          icon={EyeOff}
          tone="neutral"
          title="Not available"
          message="It may have been removed, or you may no longer have access to it."
          action={{ label: 'Go to Home', href: '/' }}
        />
      ) : (
        <EmptyState
          icon={CloudOff}
          tone="bad"
          title="This did not load"
          message={error.message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
    </View>
  );
}
