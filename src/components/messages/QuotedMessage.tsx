import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function QuotedMessage({ body, maxLines }: { body: string; maxLines?: number }): ReactElement {
  return (
    <View className="rounded-xl bg-raised px-3.5 py-2.5">
      <Text selectable numberOfLines={maxLines}>
        {body}
      </Text>
    </View>
  );
}
