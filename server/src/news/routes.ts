import { newsRoutes } from '@shoal/core/contract/news';
import { type Area, implement } from '../platform/area';
import { announcePost } from './announcing';
import { createPost, deleteDraft, pinPost, publishPost, takePostDown, updatePost } from './editing';
import { countReadership, listPosts, markPostRead, readPost } from './feed';

export const newsArea: Area = {
  endpoints: implement(newsRoutes, {
    list: listPosts,
    create: createPost,
    get: readPost,
    update: updatePost,
    publish: publishPost,
    takeDown: takePostDown,
    pin: pinPost,
    remove: deleteDraft,
    markRead: markPostRead,
    readership: countReadership,
  }),
  tasks: [announcePost],
};
