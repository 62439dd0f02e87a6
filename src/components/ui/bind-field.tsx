import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

export interface Option<V = string> {
  value: V;
  label: string;
  icon?: LucideIcon;
}

/** What every unbound input takes. */
export interface InputProps<V> {
  label: string;
  /** The label is then only read aloud: for filters. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  className?: string;
  value: V | null | undefined;
  onChange: (value: V) => void;
  onBlur?: () => void;
  /** Lets a form move focus to its first error. */
  focusRef?: (input: unknown) => void;
}

/** For an input that has a usual label. */
export type PresetInputProps<V> = Omit<InputProps<V>, 'label'> & { label?: string };

type BoundField<P> = <Values extends FieldValues, Context, Output>(
  props: Omit<P, 'value' | 'onChange' | 'onBlur' | 'error' | 'focusRef'> & {
    control: Control<Values, Context, Output>;
    name: FieldPath<Values>;
  },
) => ReactElement;

/** Makes a react-hook-form field of an input. */
export function bindField<P extends object>(Input: ComponentType<P>): BoundField<P> {
  return function Field({ control, name, ...rest }) {
    const {
      field: { value, onChange, onBlur, ref },
      fieldState,
    } = useController({ control, name });
    const error = fieldState.error?.message ?? fieldState.error?.root?.message;
    return (
      <Input
        {...(rest as P)}
        value={value}
        onChange={onChange}
        onBlur={onBlur}
        focusRef={ref}
        error={error}
      />
    );
  };
}
