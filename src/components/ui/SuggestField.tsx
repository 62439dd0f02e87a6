import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { bindField } from './bind-field';
import { Chip } from './Chip';
import { TextBox, type TextBoxProps } from './TextField';

interface Props extends TextBoxProps {
  /** Already narrowed to what has been typed. */
  suggestions: readonly string[];
  onPick?: (suggestion: string) => void;
}

const MOST_SHOWN = 6;

export function SuggestBox({ suggestions, onPick, onChange, className, ...box }: Props): ReactElement {
  // They stay after the field is left: hiding them would move whatever is being pressed below.
  const [typing, setTyping] = useState(false);
  const shown =
    typing && box.value
      ? suggestions.filter((suggestion) => suggestion !== box.value).slice(0, MOST_SHOWN)
      : [];

  function type(text: string): void {
    setTyping(true);
    onChange(text);
  }

  function pick(suggestion: string): void {
    setTyping(false);
    onChange(suggestion);
    onPick?.(suggestion);
  }

  return (
    <View className={cn('gap-2', className)}>
      <TextBox autoComplete="off" autoCorrect={false} {...box} onChange={type} />
      {shown.length > 0 && (
        <View role="group" aria-label="Suggestions" className="flex-row flex-wrap gap-2">
          {shown.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => pick(suggestion)} />
          ))}
        </View>
      )}
    </View>
  );
}

export const SuggestField = bindField(SuggestBox);
