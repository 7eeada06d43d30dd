/** A mailer or SMS sender that appends to `messages` and passes each one to `onMessage`. */
export function createRecordingSender(onMessage) {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
      onMessage?.(message);
    },
  };
}

/** A clock that follows the system's until `set` freezes it. */
export function createAdjustableClock() {
  let frozenTime = null;
  const now = () => new Date(frozenTime ?? Date.now());
  return {
    now,
    set(instant) {
      frozenTime = new Date(instant).getTime();
    },
    advance(durationMs) {
      frozenTime = now().getTime() + durationMs;
    },
    reset() {
      frozenTime = null;
    },
  };
}
