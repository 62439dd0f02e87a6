import { type NewsPost, newsRoutes } from '@shoal/core/contract/news';
import { isStaff } from '@shoal/core/rules/access';
import Pin from 'lucide-react-native/icons/pin';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { isUnavailable } from '@/components/ui/ErrorState';
import { Loadable } from '@/components/ui/Loadable';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { formatInstant } from '@/lib/format';
import { useUser } from '@/stores/session';
import { Article } from './Article';
import { PostActions, PublishButton } from './PostActions';
import { ReadershipCounts } from './ReadershipCounts';

function PostDetails({ post, isStaffUser }: { post: NewsPost; isStaffUser: boolean }): ReactElement {
  const { id, unread, published_at } = post;
  const markRead = useWrite(newsRoutes.markRead, { refresh: [newsRoutes.list, newsRoutes.get] });
  useEffect(() => {
    // On failure `unread` stays true, so the request is retried when the post is next opened.
    if (unread) markRead({ id }).catch(() => undefined);
  }, [id, unread, markRead]);
  return (
    <>
      {isStaffUser &&
        (published_at ? (
          <ReadershipCounts id={id} />
        ) : (
          <Banner message="This is a draft. Members cannot see it." />
        ))}
      <Article
        post={post}
        byline={`${post.company_name} · ${published_at ? formatInstant(published_at) : 'Draft'}`}
      />
      <View className="flex-row flex-wrap gap-2">
        {post.pinned && <Pill label="Pinned" icon={Pin} tone="accent" />}
        {post.pool_names.map((name, index) => (
          <Pill key={post.pool_ids[index]} label={name} icon={Users} />
        ))}
      </View>
    </>
  );
}

export function PostView({ id }: { id: string }): ReactElement {
  const isStaffUser = isStaff(useUser().role);
  const query = useRead(newsRoutes.get, { id });
  const editablePost = isStaffUser && !isUnavailable(query.error) && query.data;
  return (
    <Screen
      title="Post"
      back="/news"
      onRefresh={() => query.refetch()}
      actions={editablePost && <PostActions post={editablePost} />}
      footer={editablePost && !editablePost.published_at && <PublishButton post={editablePost} />}
    >
      <Loadable query={query}>{(post) => <PostDetails post={post} isStaffUser={isStaffUser} />}</Loadable>
    </Screen>
  );
}
