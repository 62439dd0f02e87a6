import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAccent } from '@/hooks/ui/accent';
import { cn } from '@/lib/cn';
import { colors } from '@/lib/theme';
import { bindField, type InputProps } from './bind-field';
import { fieldBox } from './field-box';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';

export interface TextBoxProps extends InputProps<string>, Omit<TextInputProps, keyof InputProps<string>> {
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function TextBox({
  label,
  hideLabel,
  hint,
  error,
  disabled,
  className,
  value,
  onChange,
  onFocus,
  onBlur,
  focusRef,
  icon,
  trailing,
  ...input
}: TextBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const accent = useAccent();
  const text = value ?? '';
  const nearLimit = input.maxLength !== undefined && input.multiline && text.length >= input.maxLength * 0.8;
  return (
    <FieldFrame
      {...{ label, hideLabel, hint, error, className }}
      aside={nearLimit ? `${text.length} of ${input.maxLength}` : undefined}
    >
      <View className={fieldBox({ error, disabled }, focused)}>
        {icon && (
          <View className={cn(input.multiline && 'self-start pt-3.5')}>
            <Icon icon={icon} tone={focused ? 'accent' : 'muted'} />
          </View>
        )}
        <TextInput
          ref={focusRef}
          aria-label={label}
          aria-invalid={!!error}
          aria-disabled={disabled}
          readOnly={disabled}
          value={text}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          placeholderTextColor={colors.muted}
          selectionColor={accent.text}
          keyboardAppearance="dark"
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={cn(
            'min-w-0 flex-1 self-stretch pl-0 pr-3 font-body text-[16px] text-ink',
            input.multiline ? 'min-h-28 py-3' : 'py-2',
          )}
          {...input}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

export const TextField = bindField(TextBox);
