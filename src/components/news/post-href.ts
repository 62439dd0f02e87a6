import type { NewsPost } from '@shoal/core/contract/news';

/** A draft's link selects the Drafts tab, so that the list beside the post includes it. */
export function buildPostHref(post: NewsPost): string {
  return `/news/${post.id}${post.published_at ? '' : '?status=draft'}`;
}
