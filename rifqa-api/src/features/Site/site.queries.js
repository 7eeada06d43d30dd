const ASSOCIATION_COLUMNS = `
  id, slug, name, profile_md, english_name, english_profile_md, licence_number, contact_email,
  contact_phone, website_url, address, logo_file_id, created_at,
  '/site/' || slug || '/logo?version=' || logo_file_id AS logo_url`;

export function selectAssociation(executor, { associationId }) {
  return executor.queryRow(`SELECT ${ASSOCIATION_COLUMNS} FROM associations WHERE id = $1`, [
    associationId,
  ]);
}

export function selectAssociationBySlug(executor, slug) {
  return executor.queryRow(`SELECT ${ASSOCIATION_COLUMNS} FROM associations WHERE slug = $1`, [
    slug,
  ]);
}

export function lockAssociation(transaction, { associationId }) {
  return transaction.queryRow(
    `SELECT ${ASSOCIATION_COLUMNS} FROM associations WHERE id = $1 FOR NO KEY UPDATE`,
    [associationId],
  );
}

export function updateAssociation(executor, association) {
  return executor.queryRow(
    `UPDATE associations
     SET name = $2, profile_md = coalesce($3, ''), english_name = $4, english_profile_md = $5,
         licence_number = $6, contact_email = $7, contact_phone = $8, website_url = $9,
         address = $10, logo_file_id = $11
     WHERE id = $1
     RETURNING ${ASSOCIATION_COLUMNS}`,
    [
      association.id,
      association.name,
      association.profileMd,
      association.englishName,
      association.englishProfileMd,
      association.licenceNumber,
      association.contactEmail,
      association.contactPhone,
      association.websiteUrl,
      association.address,
      association.logoFileId,
    ],
  );
}
