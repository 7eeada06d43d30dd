export const DEMO_ADMIN = { email: 'admin@demo.example', password: 'rifqa-demo-admin' };

export const DEMO_CARD_CODES = {
  supervisor: 'MUHRF777',
  student: 'TAYM3333',
  treasurer: 'AMYN4444',
  guest: 'DAYF9999',
};
