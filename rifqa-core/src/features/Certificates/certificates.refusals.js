import { defineRefusals } from '../../refusals.js';

export const certificatesRefusals = defineRefusals({
  NO_CERTIFICATE_RECIPIENTS: [422, 'The selection holds no active student'],
});
