export const DELIVERY_STATUS_TONES = {
  queued: 'info',
  sent: 'success',
  delayed: 'coin',
  rejected: 'danger',
  failed: 'danger',
};
