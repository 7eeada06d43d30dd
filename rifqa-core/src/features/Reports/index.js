import { z } from 'zod';

export const EXPORT_KINDS = ['participants', 'attendance', 'coins', 'finance'];
export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const exportParamsSchema = z.object({ kind: z.enum(EXPORT_KINDS) });
export const exportQuerySchema = z.object({ language: z.enum(['ar', 'en']).default('ar') });
