import { feedQuerySchema, postSchema, sharedPostSchema } from 'rifqa-core/News';
import { requireFound } from '../../utils/requireFound.js';
import { selectPost } from './news.queries.js';
import { listPosts, publishPost, updatePost, withdrawPost } from './news.service.js';

export function createNewsRoutes() {
  return [
    {
      method: 'GET',
      path: '/posts',
      summary: "List news, honours and the caller's own certificates, newest first",
      permission: 'signedIn',
      query: feedQuerySchema,
      handle: (context, { query }) => listPosts(context, query),
    },
    {
      method: 'POST',
      path: '/posts',
      summary: 'Publish a post',
      permission: 'publishNews',
      body: postSchema,
      status: 201,
      idempotent: true,
      handle: (context, { body }) => publishPost(context, body),
    },
    {
      method: 'GET',
      path: '/posts/:postId',
      summary: 'Read a news or honour post for editing',
      permission: 'publishNews',
      handle: async (context, { params }) =>
        requireFound(await selectPost(context.database, context, params.postId)),
    },
    {
      method: 'PATCH',
      path: '/posts/:postId',
      summary: 'Edit a news or honour post',
      permission: 'publishNews',
      body: sharedPostSchema.partial(),
      handle: (context, { params, body }) => updatePost(context, params.postId, body),
    },
    {
      method: 'DELETE',
      path: '/posts/:postId',
      summary: 'Withdraw a news or honour post',
      permission: 'publishNews',
      handle: (context, { params }) => withdrawPost(context, params.postId),
    },
  ];
}
