import type { ReactElement } from 'react';
import type { GlobalError } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';

interface Props {
  error?: GlobalError;
  onRetry: () => unknown;
}

/** Shows a form's `errors.root`, such as a network error, with a retry button. */
export function SubmitError({ error, onRetry }: Props): ReactElement | null {
  if (!error?.message) return null;
  return <Banner tone="bad" message={error.message} action={{ label: 'Try again', onPress: onRetry }} />;
}
