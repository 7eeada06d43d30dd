export const ADMIN = ['admin'];
export const STAFF = ['admin', 'supervisor'];
export const STUDENTS = ['student', 'committeeMember'];
export const MEMBERS = [...STAFF, ...STUDENTS];
export const SIGNED_IN = [...MEMBERS, 'guest', 'heldPhone'];
export const SIGNED_OUT = ['nobody', 'revokedCard'];
export const EVERYONE = [...SIGNED_OUT, ...SIGNED_IN];
