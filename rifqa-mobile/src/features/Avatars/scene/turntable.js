const INITIAL_ANGLE = -0.3;
const RADIANS_PER_POINT = 0.014;
const MEAN_RADIANS_PER_SECOND = 0.9;
// A frame after the app was in the background reports a long delta.
const MAX_FRAME_SECONDS = 0.1;

/** Holds the preview's rotation, which changes every frame and so stays out of React state. */
export function createTurntable() {
  let angle = INITIAL_ANGLE;
  let isDragging = false;
  let onDrag = null;

  return {
    getAngle: () => angle,
    resetAngle() {
      angle = INITIAL_ANGLE;
    },
    /** Turns slowest while the character faces the viewer. */
    advanceTime(deltaSeconds) {
      if (isDragging) return;
      const speed = MEAN_RADIANS_PER_SECOND * (1 - 0.7 * Math.cos(angle));
      angle += speed * Math.min(deltaSeconds, MAX_FRAME_SECONDS);
    },
    applyDrag(distancePoints) {
      isDragging = true;
      angle += distancePoints * RADIANS_PER_POINT;
      onDrag?.();
    },
    endDrag() {
      isDragging = false;
    },
    setDragListener(listener) {
      onDrag = listener;
    },
  };
}
