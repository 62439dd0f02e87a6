import type { NewsPost } from '@shoal/core/contract/news';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StoredFile } from '@/components/files/StoredFile';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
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
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="small" numberOfLines={1} className="max-w-full grow">
          {`${post.company_name} · ${post.published_at ? formatRelative(post.published_at) : 'Draft'}`}
        </Text>
        {post.pinned && <Pill label="Pinned" icon={Pin} />}
        {post.unread && <Pill label="New" tone="accent" />}
      </View>
      <WrappingRow
        trailing={
          !!post.image_url && (
            <View aria-hidden className="w-24 min-[380px]:w-28">
              <StoredFile url={post.image_url} variant="cover" />
            </View>
          )
        }
      >
        <Text variant="subheading" numberOfLines={3}>
          {post.title}
        </Text>
        <Text variant="small" tone="soft" numberOfLines={2} className="mt-1">
          {post.body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
        </Text>
      </WrappingRow>
    </Card>
  );
}
