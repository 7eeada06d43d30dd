import {
  bulkCodeDeliverySchema,
  cardPrintSchema,
  codeDeliverySchema,
  deliveryProgressQuerySchema,
} from 'rifqa-core/CardDistribution';
import {
  createCardPrint,
  getDeliveryProgress,
  sendCode,
  sendCodes,
} from './cardDistribution.service.js';
import { assertChannelAvailable } from './codeDelivery.js';

export function createCardDistributionRoutes({ keys, mailer, sms, settings }) {
  return [
    {
      method: 'POST',
      path: '/card-prints',
      summary: 'Produce the contents of printed cards or sign-in slips',
      permission: 'managePeople',
      body: cardPrintSchema,
      handle: async (context, { body }) => ({
        ...(await createCardPrint({ ...context, keys }, body)),
        appUrl: settings.publicUrl,
      }),
    },
    {
      method: 'POST',
      path: '/people/:personId/code-deliveries',
      summary: "Send a person's card code by mail or SMS",
      permission: 'managePeople',
      requiresActiveSeason: false,
      body: codeDeliverySchema,
      status: 202,
      handle(context, { params, body }) {
        assertChannelAvailable({ mailer, sms }, body.channel);
        return sendCode(context, params.personId, body);
      },
    },
    {
      method: 'POST',
      path: '/code-deliveries',
      summary: 'Send the card codes of everyone, a team or chosen people',
      permission: 'managePeople',
      body: bulkCodeDeliverySchema,
      status: 202,
      handle(context, { body }) {
        assertChannelAvailable({ mailer, sms }, body.channel);
        return sendCodes(context, body);
      },
    },
    {
      method: 'GET',
      path: '/code-deliveries',
      summary: 'Read the progress and failures of sending codes',
      permission: 'managePeople',
      query: deliveryProgressQuerySchema,
      handle: (context, { query }) => getDeliveryProgress(context, query),
    },
  ];
}
