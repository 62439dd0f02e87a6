import { CODE_DIGITS } from '@shoal/core/contract/accounts';
import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';
import { bindField, type InputProps } from '@/components/ui/bind-field';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/ui/accent';
import { cn } from '@/lib/cn';
import { glow } from '@/lib/theme';

interface Props extends InputProps<string> {
  /** Called when the last digit is entered, and on the enter key. */
  onComplete: () => void;
}

/** Returns the digits of `text`. Appended digits start a new code when they, or `previousCode`, are already complete. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const isNewCode =
    appendedDigits !== '' && Math.max(appendedDigits.length, previousCode.length) >= CODE_DIGITS;
  return (isNewCode ? appendedDigits : digits).slice(0, CODE_DIGITS);
}

/** The boxes are decorative. One transparent `TextInput` covers them, so paste, autofill and screen readers work. */
function CodeBoxes({ value, onChange, onComplete, focusRef, ...frame }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const accent = useAccent();
  const code = value ?? '';
  const activeIndex = focused ? Math.min(code.length, CODE_DIGITS - 1) : null;

  function handleChangeText(text: string): void {
    const nextCode = parseCode(text, code);
    onChange(nextCode);
    if (nextCode.length === CODE_DIGITS && nextCode !== code) onComplete();
  }

  return (
    <FieldFrame {...frame} hideLabel>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_DIGITS }, (_, index) => (
            <View
              key={index}
              style={index === activeIndex ? glow(accent.fill) : undefined}
              className={cn(
                'min-h-16 flex-1 items-center justify-center rounded-xl border border-edge bg-field',
                frame.error && 'border-bad',
                index === activeIndex && 'border-accent-text',
              )}
            >
              <Text variant="figure">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={focusRef}
          aria-label={frame.label}
          aria-invalid={!!frame.error}
          value={code}
          onChangeText={handleChangeText}
          onSubmitEditing={onComplete}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          autoFocus
          caretHidden
          // iOS skips views with an opacity of 0.01 or less in hit testing, which would disable Paste.
          className="absolute inset-0 text-[16px] text-transparent opacity-[0.02]"
        />
      </View>
    </FieldFrame>
  );
}

export const CodeField = bindField(CodeBoxes);
