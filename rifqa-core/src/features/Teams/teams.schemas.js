import { z } from 'zod';
import { coinsField, colorField, idField, lineField } from '../../fields.js';

export const TEAM_COLORS = {
  teal: '#0D9488',
  blue: '#3B82F6',
  purple: '#8B5CF6',
  pink: '#EC4899',
  red: '#EF4444',
  orange: '#EA580C',
  gold: '#CA8A04',
  green: '#16A34A',
};

export const teamSchema = z.object({ name: lineField(60), color: colorField() });

export const teamPointsSchema = z.object({
  teamId: idField(),
  points: coinsField(),
  reason: lineField(200),
});
