import type { Notice } from '@shoal/core/contract/notices';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useMarkRead, useOpenNotice } from '@/hooks/notices';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { cn } from '@/lib/cn';
import { formatTime } from '@/lib/format';
import { TOPIC_TILES } from './topics';

export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const open = useOpenNotice();
  const markRead = useMarkRead();
  const hasLargeText = useHasLargeText();
  const unread = notice.read_at === null;
  return (
    <Card className={cn('flex-row items-center gap-0 p-0', unread && 'border-accent/40 bg-accent/10 pr-1.5')}>
      <Tap onPress={() => open(notice)} className="flex-1 flex-row gap-3 rounded-2xl p-3">
        {!hasLargeText && <IconTile {...TOPIC_TILES[notice.topic]} />}
        <View className="flex-1 gap-0.5">
          <Text variant="strong" tone={unread ? 'ink' : 'soft'}>
            {notice.title}
          </Text>
          {!!notice.body && (
            <Text variant="small" numberOfLines={4}>
              {notice.body}
            </Text>
          )}
          <Text variant="caption" tone={unread ? 'accent' : 'muted'}>
            {unread && 'New · '}
            {formatTime(notice.created_at)}
          </Text>
        </View>
      </Tap>
      {unread && (
        <IconButton label={`Mark read: ${notice.title}`} icon={Check} onPress={() => markRead(notice)} />
      )}
    </Card>
  );
}
