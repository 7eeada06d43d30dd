export const auditFeature = { screens: [] };
