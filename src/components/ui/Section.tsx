import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Button, type Action } from './Button';
import { Text } from './Text';
import { WrappingRow } from './WrappingRow';

interface Props {
  title: string;
  action?: Action;
  className?: string;
  children?: ReactNode;
}

export function Section({ title, action, className, children }: Props): ReactElement {
  return (
    <View className={cn('gap-2', className)}>
      <WrappingRow
        className="min-h-9 gap-y-0"
        trailing={action && <Button variant="ghost" small {...action} className="-ml-3" />}
      >
        <Text variant="overline" level={2}>
          {title}
        </Text>
      </WrappingRow>
      {children}
    </View>
  );
}
