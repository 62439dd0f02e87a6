import type { NewsPost } from '@shoal/core/contract/news';
import type { Href } from 'expo-router';

/** A draft's link selects the Drafts tab, so that the list beside the post includes it. */
export function buildPostHref(post: NewsPost, poolId?: string): Href {
  return {
    pathname: `/news/${post.id}`,
    params: { status: post.published_at ? undefined : 'draft', pool: poolId },
  };
}
