/** `kind` is the Input kind. Every kind but 'text' reads left-to-right. */
export const CONTACT_FIELDS = [
  { name: 'contactPhone', kind: 'phone' },
  { name: 'contactEmail', kind: 'email' },
  { name: 'websiteUrl', kind: 'url' },
  { name: 'address', kind: 'text' },
];
