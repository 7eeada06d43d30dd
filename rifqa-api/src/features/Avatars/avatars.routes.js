import { avatarSchema } from 'rifqa-core/Avatars';
import { updateAvatar } from './avatars.queries.js';

export function createAvatarsRoutes() {
  return [
    {
      method: 'PUT',
      path: '/me/avatar',
      summary: "Save the caller's avatar",
      permission: 'member',
      // An avatar belongs to the person, not to a season.
      requiresActiveSeason: false,
      body: avatarSchema,
      handle: (context, { body }) => updateAvatar(context.database, context, body),
    },
  ];
}
