import { defineRefusals } from '../../refusals.js';

export const cardDistributionRefusals = defineRefusals({
  DELIVERY_CHANNEL_OFF: [409, 'The server is not set up to send through this channel'],
  NO_DELIVERY_ADDRESS: [409, 'The person has no address for this channel'],
});
