import { defineRefusals } from '../../refusals.js';

export const authRefusals = defineRefusals({
  CODE_NOT_RECOGNISED: [401, 'Code not recognised'],
  WRONG_CREDENTIALS: [401, 'Email or password not recognised'],
});
