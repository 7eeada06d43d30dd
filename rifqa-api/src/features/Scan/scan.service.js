import { createHash } from 'node:crypto';
import { RefusalError } from 'rifqa-core';
import { isLiveToken } from 'rifqa-core/Card';
import { scanRefusals } from 'rifqa-core/Scan';
import { assertCardLookupsAllowed, countUnknownCard } from '../Auth/attemptLimits.js';
import { verifyToken } from '../Card/qrToken.js';
import { selectStudentFlags } from '../FollowUp/followUp.queries.js';
import { findPersonByCard } from '../Participants/cardLookup.js';
import { selectRosterStudents } from './scan.queries.js';

async function findTokenHolder(context, token) {
  const claims = verifyToken(context.keys, token);
  if (!claims) throw new RefusalError(scanRefusals.QR_NOT_RECOGNISED);
  if (claims.seasonId !== context.seasonId) {
    throw new RefusalError(scanRefusals.CARD_OF_OTHER_SEASON);
  }
  const person = await findPersonByCard(context.database, context, claims.cardNumber);
  // A reissue changes the card number, so the signed one no longer leads to its holder.
  if (person?.id !== claims.personId) throw new RefusalError(scanRefusals.CARD_VOID);
  return { person, live: isLiveToken(claims, context.now.getTime()) };
}

async function findCardHolder(context, cardCode) {
  const person = await findPersonByCard(context.database, context, cardCode);
  if (person) await assertCardLookupsAllowed(context.database, context);
  else await countUnknownCard(context);
  return { person, live: false };
}

export async function identifyStudent(context, { token, cardCode }) {
  const { person, live } = token
    ? await findTokenHolder(context, token)
    : await findCardHolder(context, cardCode);
  if (person?.role !== 'student') throw new RefusalError(scanRefusals.STUDENT_CARD_NOT_FOUND);
  if (person.cardStatus !== 'active') throw new RefusalError(scanRefusals.CARD_VOID);
  const [flagRow] = await selectStudentFlags(context.database, context, [person.id]);
  return { person, live, flags: flagRow?.flags ?? [] };
}

/** Omits `students` when the roster still has the caller's `cachedVersion`. */
export async function getScanRoster(context, cachedVersion) {
  const [rows, flagRows] = await Promise.all([
    selectRosterStudents(context.database, context),
    selectStudentFlags(context.database, context, null),
  ]);
  const flagsByPersonId = new Map(flagRows.map(({ personId, flags }) => [personId, flags]));
  const students = rows.map((row) => ({ ...row, flags: flagsByPersonId.get(row.id) ?? [] }));
  const version = createHash('sha256')
    .update(JSON.stringify([context.seasonId, students]))
    .digest('base64url');
  if (version === cachedVersion) return { version };
  return { version, seasonId: context.seasonId, generatedAt: context.now, students };
}
