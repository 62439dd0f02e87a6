import type { NewsPost } from '@shoal/core/contract/news';

/** Opens a post with the list that holds it beside it. */
export function addressOfPost(post: NewsPost): string {
  return `/news/${post.id}${post.published_at ? '' : '?status=draft'}`;
}
