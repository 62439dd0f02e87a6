import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Chip } from './Chip';
import { useScrollIntoView } from './FormScrollView';
import { TextBox, type TextBoxProps } from './TextField';

interface Props extends TextBoxProps {
  /** Already narrowed to what has been typed. */
  suggestions: readonly string[];
  onPick?: (suggestion: string) => void;
}

const MAX_VISIBLE_SUGGESTIONS = 6;

export function SuggestBox({ suggestions, onPick, onChange, className, ...inputProps }: Props): ReactElement {
  const suggestionsRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  // `typing` is not reset on blur, because hiding the suggestions would move the control being pressed below them.
  const [typing, setTyping] = useState(false);
  const visibleSuggestions =
    typing && inputProps.value
      ? suggestions.filter((suggestion) => suggestion !== inputProps.value).slice(0, MAX_VISIBLE_SUGGESTIONS)
      : [];

  function handleChange(text: string): void {
    setTyping(true);
    onChange(text);
  }

  function pickSuggestion(suggestion: string): void {
    setTyping(false);
    onChange(suggestion);
    onPick?.(suggestion);
  }

  return (
    <View className={cn('gap-2', className)}>
      <TextBox autoComplete="off" autoCorrect={false} {...inputProps} onChange={handleChange} />
      {visibleSuggestions.length > 0 && (
        <View
          ref={suggestionsRef}
          onLayout={() => scrollIntoView(suggestionsRef.current)}
          role="group"
          aria-label="Suggestions"
          className="flex-row flex-wrap gap-2"
        >
          {visibleSuggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => pickSuggestion(suggestion)} />
          ))}
        </View>
      )}
    </View>
  );
}
