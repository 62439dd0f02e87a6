import type { NewsPost } from '@shoal/core/contract/news';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StoredFile } from '@/components/files/StoredFile';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatRelative } from '@/lib/format';
import { buildPostHref } from './post-href';

interface Props {
  post: NewsPost;
  selected?: boolean;
  /** The feed's pool filter, to keep in the link. */
  poolId?: string;
}

const EXCERPT_LENGTH = 300;

export function PostCard({ post, selected, poolId }: Props): ReactElement {
  return (
    <Card href={buildPostHref(post, poolId)} selected={selected} className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text variant="small" numberOfLines={1} className="flex-1">
          {`${post.company_name} · ${post.published_at ? formatRelative(post.published_at) : 'Draft'}`}
        </Text>
        {post.pinned && <Pill label="Pinned" icon={Pin} />}
        {post.unread && <Pill label="New" tone="accent" />}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="subheading" numberOfLines={2}>
            {post.title}
          </Text>
          <Text variant="small" tone="soft" numberOfLines={2}>
            {post.body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
          </Text>
        </View>
        {!!post.image_url && (
          <View aria-hidden className="w-28">
            <StoredFile url={post.image_url} variant="cover" />
          </View>
        )}
      </View>
    </Card>
  );
}
