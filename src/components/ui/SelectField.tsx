import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { bindField, type InputProps, type Option } from './bind-field';
import { OptionList } from './OptionList';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

type Value = string | number | null;

interface Props<V> extends InputProps<V> {
  options: readonly Option<V>[];
  placeholder?: string;
  icon?: LucideIcon;
}

export function SelectBox<V extends Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: Props<V>): ReactElement {
  const [open, setOpen] = useState(false);

  function choose(next: V): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <PickerButton
        {...field}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        onOpen={() => setOpen(true)}
      />
      <Sheet open={open} title={field.label} onClose={() => setOpen(false)}>
        <OptionList options={options} value={value} onChoose={choose} />
      </Sheet>
    </>
  );
}

export const SelectField = bindField(SelectBox<Value>);
