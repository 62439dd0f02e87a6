import { useState } from 'react';
import type { FieldErrors, FieldValues, Path } from 'react-hook-form';
import type { Form } from '../form';
import { useAndroidBack } from './android-back';

export interface Step<Values> {
  title: string;
  fields: Path<Values>[];
}

export interface Stepper {
  stepIndex: number;
  isLastStep: boolean;
  /** Advances unless a field of the current step is invalid. */
  goToNextStep: () => Promise<void>;
  goToPreviousStep: () => void;
  /** For a submit before the last step, whose errors can belong to a later step. */
  goToFirstInvalidStep: () => void;
}

/** Splits `form` into `steps`. An error in an earlier step, such as a field error from the server, returns to that step. */
export function useSteps<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  steps: Step<Values>[],
): Stepper {
  const [stepIndex, setStepIndex] = useState(0);
  const goToPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useAndroidBack(goToPreviousStep, stepIndex > 0);

  function findInvalidStepIndex(errors: FieldErrors<Values>): number {
    return steps.findIndex(({ fields }) => fields.some((name) => name in errors));
  }

  const invalidStepIndex = findInvalidStepIndex(form.formState.errors);
  if (invalidStepIndex >= 0 && invalidStepIndex < stepIndex) setStepIndex(invalidStepIndex);

  async function goToNextStep(): Promise<void> {
    let isStepValid = true;
    // After `handleSubmit`, unlike `trigger`, react-hook-form revalidates a field on every change.
    await form.handleSubmit(
      () => undefined,
      (errors) => {
        isStepValid = findInvalidStepIndex(errors) !== stepIndex;
      },
    )();
    form.clearErrors(steps.slice(stepIndex + 1).flatMap(({ fields }) => fields));
    if (isStepValid) setStepIndex(stepIndex + 1);
  }

  function goToFirstInvalidStep(): void {
    const index = steps.findIndex(({ fields }) => fields.some((name) => form.getFieldState(name).invalid));
    if (index >= 0) setStepIndex(index);
  }

  return {
    stepIndex,
    isLastStep: stepIndex === steps.length - 1,
    goToNextStep,
    goToPreviousStep,
    goToFirstInvalidStep,
  };
}
