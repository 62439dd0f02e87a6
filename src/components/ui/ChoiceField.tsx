import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bindField, type InputProps, type Option } from './bind-field';
import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';

type Value = string | number | boolean | null;

type Props<V> = { options: readonly Option<V>[] } & (
  ({ multiple?: false } & InputProps<V>) | ({ multiple: true } & InputProps<V[]>)
);

export function Choices<V extends Value>(props: Props<V>): ReactElement {
  function isChosen(value: V): boolean {
    return props.multiple ? (props.value ?? []).includes(value) : props.value === value;
  }

  function choose(value: V): void {
    if (!props.multiple) return props.onChange(value);
    const others = (props.value ?? []).filter((other) => other !== value);
    props.onChange(isChosen(value) ? others : [...others, value]);
  }

  return (
    <FieldFrame {...props}>
      <View
        role={props.multiple ? 'group' : 'radiogroup'}
        aria-label={props.label}
        className="flex-row flex-wrap gap-2"
      >
        {props.options.map(({ value, label, icon }) => (
          <Chip
            key={String(value)}
            role={props.multiple ? 'checkbox' : 'radio'}
            label={label}
            icon={icon}
            selected={isChosen(value)}
            disabled={props.disabled}
            onPress={() => choose(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export const ChoiceField = bindField<Props<Value>>(Choices);
