import { MINUTE_MS } from 'rifqa-core';

/** A browser runs the task only while the page is open. */
export async function registerPeriodicTask(_name, intervalMinutes, runTask) {
  setInterval(runTask, intervalMinutes * MINUTE_MS);
}
