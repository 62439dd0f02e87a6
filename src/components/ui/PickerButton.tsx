import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { InputProps } from './bind-field';
import { fieldBox } from './field-box';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends Omit<InputProps<unknown>, 'value' | 'onChange'> {
  text: string | undefined;
  placeholder: string;
  icon?: LucideIcon;
  onOpen: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen somewhere else: in a sheet or a system dialog. */
export function PickerButton({
  text,
  placeholder,
  icon,
  disabled,
  focusRef,
  onOpen,
  onClear,
  ...frame
}: Props): ReactElement {
  const clears = text !== undefined && onClear && !disabled;

  function open(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <FieldFrame {...frame}>
      <View className={fieldBox(frame)}>
        <Tap
          ref={focusRef}
          aria-label={`${frame.label}: ${text ?? placeholder}`}
          aria-haspopup="dialog"
          disabled={disabled}
          onPress={open}
          className="-ml-3.5 flex-1 flex-row items-center gap-2.5 self-stretch rounded-xl px-3.5"
        >
          {icon && <Icon icon={icon} />}
          <Text tone={text === undefined ? 'muted' : 'ink'} numberOfLines={1} className="shrink grow">
            {text ?? placeholder}
          </Text>
          {!clears && <Icon icon={ChevronDown} size={16} />}
        </Tap>
        {clears && <IconButton label={`Clear ${frame.label}`} icon={X} onPress={onClear} />}
      </View>
    </FieldFrame>
  );
}
