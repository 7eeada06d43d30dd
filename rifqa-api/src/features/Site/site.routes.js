import { idField, lineField } from 'rifqa-core/fields';
import { associationChangesSchema } from 'rifqa-core/Site';
import { z } from 'zod';
import { FONT_WEIGHTS, loadFontResponse } from './page/fonts.js';
import { createPageResponse } from './page/publicPage.js';
import { PAGE_LANGUAGES } from './page/strings.js';
import { selectAssociation } from './site.queries.js';
import {
  loadPublicDocument,
  loadPublicLogo,
  loadPublicSite,
  updateAssociation,
} from './site.service.js';

const slugParamsSchema = z.object({ slug: lineField(100) });

export function createSiteRoutes({ settings }) {
  const addSiteUrl = (association) => ({
    ...association,
    siteUrl: `${settings.publicUrl}/site/${association.slug}`,
  });

  return [
    {
      method: 'GET',
      path: '/association',
      summary: "Read the association's public profile",
      permission: 'manageSite',
      handle: async (context) => addSiteUrl(await selectAssociation(context.database, context)),
    },
    {
      method: 'PATCH',
      path: '/association',
      summary: "Edit the association's public profile, contact details and logo",
      permission: 'manageSite',
      requiresActiveSeason: false,
      upload: { field: 'logo', required: false },
      body: associationChangesSchema,
      handle: async (context, { body, file }) =>
        addSiteUrl(await updateAssociation(context, body, file)),
    },
    {
      method: 'GET',
      path: '/site/:slug',
      summary: "Read an association's public HTML page",
      permission: 'anyone',
      params: slugParamsSchema,
      query: z.object({ lang: z.enum(PAGE_LANGUAGES).optional() }),
      async handle(context, { params, query }) {
        const language = query.lang ?? (context.request.acceptsLanguages(PAGE_LANGUAGES) || 'ar');
        return createPageResponse(await loadPublicSite(context, params.slug), language);
      },
    },
    {
      method: 'GET',
      path: '/site/:slug/logo',
      summary: "Download an association's logo",
      permission: 'anyone',
      params: slugParamsSchema,
      handle: (context, { params }) => loadPublicLogo(context, params.slug),
    },
    {
      method: 'GET',
      path: '/site/:slug/documents/:governanceItemId',
      summary: 'Download a published governance document',
      permission: 'anyone',
      params: slugParamsSchema.extend({ governanceItemId: idField() }),
      handle: (context, { params }) => loadPublicDocument(context, params),
    },
    {
      method: 'GET',
      path: '/site-fonts/:fontWeight',
      summary: "Download the public page's font",
      permission: 'anyone',
      params: z.object({ fontWeight: z.enum(FONT_WEIGHTS) }),
      handle: (_context, { params }) => loadFontResponse(params.fontWeight),
    },
  ];
}
