import type { ReactElement } from 'react';
import { Banner } from './Banner';
import { FieldFrame } from './FieldFrame';

interface Props {
  label: string;
  onRetry: () => unknown;
}

/** Replaces a field whose options failed to load. */
export function FailedField({ label, onRetry }: Props): ReactElement {
  return (
    <FieldFrame label={label}>
      <Banner
        tone="warn"
        message="The choices did not load."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </FieldFrame>
  );
}
