import type { NewsPost } from '@shoal/core/contract/news';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StoredFile } from '@/components/files/StoredFile';
import { Text } from '@/components/ui/Text';

interface Props {
  post: Pick<NewsPost, 'title' | 'body' | 'image_url'>;
  byline: string;
}

/** Shared by the post screen and the editor's preview, so that the two match. */
export function Article({ post, byline }: Props): ReactElement {
  return (
    <View className="gap-4">
      {!!post.image_url && (
        <StoredFile url={post.image_url} variant="cover" label={`Picture for ${post.title}`} />
      )}
      <View className="gap-1">
        <Text variant="title" level={2}>
          {post.title}
        </Text>
        <Text variant="small">{byline}</Text>
      </View>
      <Text tone="soft" selectable className="text-[17px] leading-7">
        {post.body}
      </Text>
    </View>
  );
}
