import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { bindField } from '@/components/ui/bind-field';
import { TextBox, type TextBoxProps } from '@/components/ui/TextField';

function NameBox(props: Omit<TextBoxProps, 'label'>): ReactElement {
  return (
    <TextBox
      label="Your name"
      icon={User}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export const NameField = bindField(NameBox);
