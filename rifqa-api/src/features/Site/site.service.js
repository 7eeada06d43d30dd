import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import {
  deleteStoredFile,
  insertFile,
  loadFileResponse,
  prepareImage,
} from '../Files/files.service.js';
import { selectGovernanceItem, selectGovernanceItems } from '../Governance/governance.queries.js';
import * as queries from './site.queries.js';

const LOGO_DIMENSION = 512;

export async function updateAssociation(context, { removeLogo, ...changes }, upload) {
  const logo = upload && (await prepareImage(upload, LOGO_DIMENSION));
  return context.database.runTransaction(async (transaction) => {
    const stored = await queries.lockAssociation(transaction, context);
    const keptLogoFileId = removeLogo ? null : stored.logoFileId;
    const logoFileId = logo ? await insertFile(transaction, context, logo) : keptLogoFileId;
    const association = await queries.updateAssociation(transaction, {
      ...stored,
      ...changes,
      logoFileId,
    });
    if (logoFileId !== stored.logoFileId)
      await deleteStoredFile(transaction, context, stored.logoFileId);
    await recordAudit(transaction, context, {
      action: 'site.updated',
      targetId: association.id,
      details: { label: association.name },
    });
    return association;
  });
}

async function loadAssociationBySlug(database, slug) {
  const association = requireFound(await queries.selectAssociationBySlug(database, slug));
  return { association, scope: { associationId: association.id } };
}

/** Reads only the association's own row and its governance items: nothing is linked to a person. */
export async function loadPublicSite({ database }, slug) {
  const { association, scope } = await loadAssociationBySlug(database, slug);
  const items = await selectGovernanceItems(database, scope);
  return { association, governanceItems: items.filter((item) => item.isPublished) };
}

export async function loadPublicLogo({ database }, slug) {
  const { association, scope } = await loadAssociationBySlug(database, slug);
  return loadFileResponse(database, scope, association.logoFileId);
}

export async function loadPublicDocument({ database }, { slug, governanceItemId }) {
  const { scope } = await loadAssociationBySlug(database, slug);
  const item = await selectGovernanceItem(database, scope, governanceItemId);
  requireFound(item?.isPublished);
  return loadFileResponse(database, scope, item.documentFileId);
}
