import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScrollToTopOnChange } from './FormScrollView';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface Props {
  steps: readonly string[];
  /** Counted from 0. */
  current: number;
}

export function Steps({ steps, current }: Props): ReactElement {
  useScrollToTopOnChange(current);
  return (
    <View aria-live="polite" className="gap-1">
      <ProgressBar label="Progress" value={current + 1} max={steps.length} className="mb-3 h-1" />
      <Text variant="overline" tone="accent">{`Step ${current + 1} of ${steps.length}`}</Text>
      <Text variant="heading">{steps[current]}</Text>
    </View>
  );
}
