import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme';
import { Button, type Action } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone = 'accent' }: Props): ReactElement {
  return (
    <View className="w-full max-w-sm items-center gap-4 self-center px-4 py-10">
      <IconTile icon={icon} tone={tone} size={56} />
      <View className="w-full gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant={tone === 'accent' ? 'primary' : 'secondary'} {...action} />}
    </View>
  );
}
