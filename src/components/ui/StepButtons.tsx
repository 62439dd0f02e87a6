import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Stepper } from '@/hooks/ui/steps';
import { type Action, Button } from './Button';

interface Props {
  stepper: Stepper;
  /** Replaces "Continue" on the last step. */
  submitAction: Action;
  disabled?: boolean;
}

/** The footer of a multi-step form. */
export function StepButtons({ stepper, submitAction, disabled }: Props): ReactElement {
  const { stepIndex, isLastStep, goToNextStep, goToPreviousStep } = stepper;
  const primaryAction = isLastStep ? submitAction : { label: 'Continue', onPress: goToNextStep };
  return (
    <View className="flex-row flex-wrap gap-2">
      {stepIndex > 0 && (
        <Button
          variant="secondary"
          label="Previous"
          disabled={disabled}
          onPress={goToPreviousStep}
          className="grow"
        />
      )}
      <Button {...primaryAction} disabled={disabled} className="grow-[20]" />
    </View>
  );
}
