import { RefusalError } from 'rifqa-core';
import { cardDistributionRefusals } from 'rifqa-core/CardDistribution';
import { decryptCardCode } from '../Participants/cardCodes.js';
import { buildCodeMail, buildCodeSms } from './codeMessages.js';

export const DELIVER_CODE_JOB = 'deliverCode';
// With the queue's exponential backoff, the last attempt runs about a day after the first.
const MAX_DELIVERY_ATTEMPTS = 13;
// Lower numbers run first, so a bulk delivery never delays a password reset (priority 0).
const DELIVERY_PRIORITY = 1;

const ENQUEUE_DELIVERIES = `
  WITH delivery AS (
    INSERT INTO code_deliveries (association_id, person_id, channel, language, updated_at)
    SELECT $1, id, $3, $4, $5 FROM people
    WHERE association_id = $1 AND id = ANY ($2)
      AND card_status = 'active' AND card_code_encrypted IS NOT NULL
      AND CASE $3::text WHEN 'mail' THEN email ELSE phone END IS NOT NULL
    ORDER BY id
    ON CONFLICT (association_id, person_id, channel) DO UPDATE
      SET request_id = excluded.request_id, language = excluded.language, status = 'queued',
          updated_at = excluded.updated_at
      WHERE code_deliveries.status <> 'queued'
    RETURNING association_id AS "associationId", person_id AS "personId", request_id AS "requestId"
  )
  SELECT id FROM graphile_worker.add_jobs(ARRAY(
    SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
      'identifier', $6::text, 'payload', delivery, 'max_attempts', $7::int, 'priority', $8::int))
    FROM delivery))`;

const SELECT_PENDING_DELIVERY = `
  SELECT delivery.channel, delivery.language, person.role, person.display_name, person.email,
         person.phone, person.card_code_encrypted, association.name AS association_name
  FROM code_deliveries delivery
  JOIN people person ON (person.association_id, person.id) = ($1, $2)
  JOIN associations association ON association.id = $1
  WHERE (delivery.association_id, delivery.person_id, delivery.request_id) = ($1, $2, $3)
    AND delivery.status IN ('queued', 'delayed') AND person.card_status = 'active'
    AND (person.guest_expires_at IS NULL OR person.guest_expires_at > $4)`;

export function assertChannelAvailable({ mailer, sms }, channel) {
  if (!(channel === 'mail' ? mailer : sms)) {
    throw new RefusalError(cardDistributionRefusals.DELIVERY_CHANNEL_OFF);
  }
}

/**
 * Queues one job for each of `personIds` who has an active code and an address for `channel`,
 * unless one is queued already. Returns the number of new jobs. A job holds ids, never the code.
 */
export function enqueueCodeDelivery(transaction, context, { personIds, channel, language = 'ar' }) {
  return transaction.execute(ENQUEUE_DELIVERIES, [
    context.associationId,
    personIds,
    channel,
    language,
    context.now,
    DELIVER_CODE_JOB,
    MAX_DELIVERY_ATTEMPTS,
    DELIVERY_PRIORITY,
  ]);
}

/** Marks the person's code as not sent, and cancels their queued deliveries. */
export async function deleteCodeDeliveries(
  executor,
  { associationId },
  personId,
  channels = ['mail', 'sms'],
) {
  await executor.execute(
    'DELETE FROM code_deliveries WHERE (association_id, person_id) = ($1, $2) AND channel = ANY ($3)',
    [associationId, personId, channels],
  );
}

function sendCodeMessage({ keys, mailer, sms, settings }, delivery) {
  const content = {
    ...delivery,
    code: decryptCardCode(keys, delivery.cardCodeEncrypted),
    appUrl: settings.publicUrl,
  };
  return delivery.channel === 'mail'
    ? mailer.send({ to: delivery.email, ...buildCodeMail(content) })
    : sms.send({ to: delivery.phone, text: buildCodeSms(content) });
}

const isAddressRejected = (error) => error.command === 'RCPT TO' && error.responseCode >= 500;

/** Runs one attempt of a delivery job. It throws when the queue should try again. */
export async function deliverCode(dependencies, payload, { isLastAttempt }) {
  const { database, clock } = dependencies;
  const key = [payload.associationId, payload.personId, payload.requestId];
  const setStatus = (status) =>
    database.execute(
      `UPDATE code_deliveries SET status = $4, updated_at = $5
       WHERE (association_id, person_id, request_id) = ($1, $2, $3)`,
      [...key, status, clock.now()],
    );

  const delivery = await database.queryRow(SELECT_PENDING_DELIVERY, [...key, clock.now()]);
  if (!delivery) return;
  try {
    await sendCodeMessage(dependencies, delivery);
  } catch (error) {
    if (isAddressRejected(error)) {
      await setStatus('rejected');
      return;
    }
    await setStatus(isLastAttempt ? 'failed' : 'delayed');
    // The queue stores and logs this message. The sender's own can quote the address or the code.
    throw new Error(`Sending by ${delivery.channel} failed: ${error.code ?? error.name}`);
  }
  await setStatus('sent');
}
