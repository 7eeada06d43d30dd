import { commonRefusals, RefusalError } from 'rifqa-core';
import { selectCard } from './card.queries.js';
import { signLiveToken } from './qrToken.js';

export function createCardRoutes({ keys }) {
  return [
    {
      method: 'GET',
      path: '/qr-token',
      summary: "Sign a QR token for the caller's card, valid for 60 seconds",
      permission: 'student',
      async handle(context) {
        const { database, caller, seasonId, now } = context;
        if (!seasonId) throw new RefusalError(commonRefusals.NO_ACTIVE_SEASON);
        const card = await selectCard(database, context, caller.id);
        return signLiveToken(keys, { ...card, seasonId }, now);
      },
    },
  ];
}
