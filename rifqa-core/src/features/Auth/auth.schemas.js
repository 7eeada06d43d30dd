import { z } from 'zod';
import { codeField, emailField, idField, lineField } from '../../fields.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const existingPasswordField = () => z.string().min(1).max(MAX_PASSWORD_LENGTH);
const newPasswordField = () => z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const tokenField = () => z.string().min(1).max(1000);

export const cardSignInSchema = z.object({ code: codeField() });

export const staffSignInSchema = z.object({
  email: emailField(),
  password: existingPasswordField(),
});

export const refreshSchema = z.object({ refreshToken: tokenField() });

export const sessionRevocationSchema = z.object({ associationId: idField(), sessionId: idField() });

export const passwordResetSchema = z.object({ email: emailField() });

export const passwordSetupSchema = z.object({ token: tokenField(), password: newPasswordField() });

export const passwordChangeSchema = z.object({
  currentPassword: existingPasswordField(),
  password: newPasswordField(),
});

export const phoneDecisionSchema = z.object({ status: z.enum(['approved', 'rejected']) });

export const phonePolicySchema = z.object({ requiresPhoneApproval: z.boolean() });

export const enrolmentSchema = z.object({
  name: lineField(),
  slug: z
    .string()
    .max(60)
    .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Must be lower-case ASCII letters, digits and dashes'),
  email: emailField(),
  adminName: lineField().optional(),
  password: newPasswordField().optional(),
});
