import { z } from 'zod';
import { codeField, emailField } from '../../fields.js';

export const cardSignInSchema = z.object({ code: codeField() });

export const staffSignInSchema = z.object({
  email: emailField(),
  password: z.string().min(1).max(200),
});

export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(500) });
