const BLINK_INTERVAL_SECONDS = 3.6;
const BLINK_DURATION_SECONDS = 0.14;

/** Idle animations. Each poses a three group for the elapsed `seconds`. */
export const MOTIONS = {
  blink(group, seconds) {
    const isClosed =
      seconds % BLINK_INTERVAL_SECONDS > BLINK_INTERVAL_SECONDS - BLINK_DURATION_SECONDS;
    group.scale.y = isClosed ? 0.12 : 1;
  },
  sway(group, seconds) {
    group.rotation.z = 0.04 * Math.sin(1.6 * seconds);
  },
  wave(group, seconds) {
    group.rotation.z = 0.22 * Math.sin(5 * seconds);
  },
};
