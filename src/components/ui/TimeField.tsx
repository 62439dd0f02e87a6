import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bindField, type InputProps } from './bind-field';
import { BrowserInput } from './BrowserInput';
import { fieldBox } from './field-box';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';

/** The value is a time of day, `HH:mm`. */
function TimeBox(props: InputProps<string | null>): ReactElement {
  return (
    <FieldFrame {...props}>
      <View className={fieldBox(props)}>
        <Icon icon={Clock} />
        <BrowserInput {...props} type="time" />
      </View>
    </FieldFrame>
  );
}

export const TimeField = bindField(TimeBox);
