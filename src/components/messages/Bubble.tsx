import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { LinkedText } from './LinkedText';

const VARIANTS = {
  incoming: { surface: 'border-line bg-raised', bodyTone: 'ink', captionTone: 'muted' },
  outgoing: { surface: 'border-accent bg-accent', bodyTone: 'onAccent', captionTone: 'onAccent' },
  pending: { surface: 'border-accent/40 bg-accent/15', bodyTone: 'ink', captionTone: 'soft' },
  failed: { surface: 'border-bad/40 bg-bad/10', bodyTone: 'ink', captionTone: 'bad' },
  removed: { surface: 'border-dashed border-edge', bodyTone: 'muted', captionTone: 'muted' },
} as const;

interface Props {
  variant: keyof typeof VARIANTS;
  /** Outgoing messages are right-aligned. */
  isOutgoing: boolean;
  body: string;
  /** The time, the delivery status, or both. */
  caption: string;
  action?: ReactNode;
}

export function Bubble({ variant, isOutgoing, body, caption, action }: Props): ReactElement {
  const { surface, bodyTone, captionTone } = VARIANTS[variant];
  return (
    <View className={cn('flex-row items-center gap-1', isOutgoing && 'justify-end')}>
      <View
        className={cn(
          'max-w-[82%] rounded-2xl border px-3.5 py-2 md:max-w-[68%]',
          isOutgoing ? 'rounded-br-md' : 'rounded-bl-md',
          surface,
        )}
      >
        <Text selectable tone={bodyTone} testID="message-body">
          <LinkedText text={body} />
        </Text>
        <Text variant="caption" tone={captionTone} className="text-right">
          {caption}
        </Text>
      </View>
      {action}
    </View>
  );
}
