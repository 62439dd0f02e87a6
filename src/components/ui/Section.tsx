import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Button, type Action } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: Action;
  className?: string;
  children?: ReactNode;
}

export function Section({ title, action, className, children }: Props): ReactElement {
  return (
    <View className={cn('gap-2', className)}>
      <View className="min-h-9 flex-row items-center justify-between gap-2">
        <Text variant="overline" level={2} className="shrink">
          {title}
        </Text>
        {action && <Button variant="ghost" small {...action} />}
      </View>
      {children}
    </View>
  );
}
