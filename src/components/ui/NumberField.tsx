import { useState, type ReactElement } from 'react';
import { bindField, type InputProps } from './bind-field';
import { TextBox, type TextBoxProps } from './TextField';

type Props = InputProps<number | null> & Omit<TextBoxProps, 'value' | 'onChange'>;

/** Many keypads have a decimal comma. What is no number becomes NaN, for the form's schema to refuse. */
function read(text: string): number | null {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}

export function NumberBox({ value = null, onChange, ...rest }: Props): ReactElement {
  // Kept as typed, or "1." and "-" would vanish on the way to "1.5" and "-3".
  const [typed, setTyped] = useState('');

  function change(text: string): void {
    setTyped(text);
    onChange(read(text));
  }

  return (
    <TextBox
      inputMode="numeric"
      {...rest}
      value={Object.is(read(typed), value) ? typed : String(value ?? '')}
      onChange={change}
    />
  );
}

export const NumberField = bindField(NumberBox);
