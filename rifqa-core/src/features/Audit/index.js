import { dayField, idField, lineField, optionalField, pageQuerySchema } from '../../fields.js';

/** `search` matches the actor's name, the affected person's name or the record's label. */
export const auditQuerySchema = pageQuerySchema.extend({
  search: optionalField(lineField()),
  action: optionalField(lineField()),
  actorId: optionalField(idField()),
  fromDay: optionalField(dayField()),
  toDay: optionalField(dayField()),
});
