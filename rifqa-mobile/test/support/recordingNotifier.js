/** A Notifier that records pending alerts in `scheduled`, a Map keyed by id. */
export function createRecordingNotifier() {
  const scheduled = new Map();
  return {
    scheduled,
    async schedule(id, date, title, sound) {
      scheduled.set(id, { date, title, sound });
      return true;
    },
    async cancel(id) {
      scheduled.delete(id);
    },
    async requestPermission() {},
  };
}
