import { z } from 'zod';
import { describeRule, idField, instantField, integerField, optionalField } from '../../fields.js';

export const matchSchema = z
  .object({
    homeTeamId: idField(),
    awayTeamId: idField(),
    homeScore: integerField(0, 999),
    awayScore: integerField(0, 999),
    playedAt: optionalField(instantField()),
  })
  .refine(
    (match) => match.homeTeamId !== match.awayTeamId,
    describeRule('sameTeam', 'awayTeamId must differ from homeTeamId', 'awayTeamId'),
  );
