import { z } from 'zod';
import { colorField } from '../../fields.js';
import { AVATAR_COLOR_SLOTS, AVATAR_MODEL_NAMES } from './avatars.catalog.js';

export const avatarSchema = z.object({
  model: z.enum(AVATAR_MODEL_NAMES),
  colors: z.array(colorField()).max(AVATAR_COLOR_SLOTS.length),
});
