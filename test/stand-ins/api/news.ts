import { newsRoutes } from '@shoal/core/contract/news';
import { isStaff } from '@shoal/core/rules/access';
import { validateAudience } from '@shoal/core/rules/audience';
import { buildPage, defineEndpoint, matchesFilter, type RequestContext } from './endpoint';
import { sendNoticeOnce } from './notices';
import { getOwnCompany, listMemberIds, listOwnPoolIds, validateOwnPools } from './relationships';
import type { Row } from './store';

function isVisible({ store, caller }: RequestContext, post: Row<'posts'>): boolean {
  if (isStaff(caller.role)) return post.company_id === caller.company_id;
  return post.published_at !== null && listMemberIds(store, post.pool_ids).includes(caller.id);
}

function getVisiblePost(context: RequestContext, id: string): Row<'posts'> {
  return context.store.posts.getRow(id, (post) => isVisible(context, post));
}

function buildPostResponse({ store, caller }: RequestContext, post: Row<'posts'>) {
  const pool_ids = listOwnPoolIds(store, caller).filter((id) => post.pool_ids.includes(id));
  return {
    ...post,
    pool_ids,
    pool_names: pool_ids.map((id) => store.pools.getRow(id).name),
    company_name: store.companies.getRow(post.company_id).name,
    pinned: false,
    unread: caller.role === 'talent' && !post.readerIds.has(caller.id),
    revision: 0,
  };
}

export const newsEndpoints = [
  defineEndpoint(newsRoutes.list, (input, context) => {
    const posts = context.store.posts
      .listRows((post) => isVisible(context, post))
      .filter(({ published_at }) => matchesFilter(published_at ? 'published' : 'draft', input.status))
      .filter(({ pool_ids }) => !input.pool_id || pool_ids.includes(input.pool_id))
      .map((post) => buildPostResponse(context, post));
    return buildPage(posts.reverse(), input);
  }),

  defineEndpoint(newsRoutes.get, ({ id }, context) =>
    buildPostResponse(context, getVisiblePost(context, id)),
  ),

  defineEndpoint(newsRoutes.create, (fields, context) => {
    validateOwnPools(context, fields.pool_ids);
    const post = context.store.posts.insertRow({
      ...fields,
      company_id: getOwnCompany(context).id,
      published_at: null,
      readerIds: new Set(),
    });
    return buildPostResponse(context, post);
  }),

  defineEndpoint(newsRoutes.publish, ({ id }, context) => {
    const post = getVisiblePost(context, id);
    validateAudience(post);
    post.published_at ??= context.now;
    for (const userId of listMemberIds(context.store, post.pool_ids)) {
      sendNoticeOnce(context, userId, {
        topic: 'news',
        title: post.title,
        body: post.body,
        link: `/news/${id}`,
      });
    }
    return buildPostResponse(context, post);
  }),

  defineEndpoint(newsRoutes.markRead, ({ id }, context) => {
    getVisiblePost(context, id).readerIds.add(context.caller.id);
    return {};
  }),

  defineEndpoint(newsRoutes.readership, ({ id }, context) => {
    const { pool_ids, readerIds } = getVisiblePost(context, id);
    return { reached: listMemberIds(context.store, pool_ids).length, read: readerIds.size };
  }),
];
