import { useCallback, useEffect, useRef } from 'react';

const REPEAT_WINDOW_MS = 3000;

/**
 * Returns a stable `onBarcodeScanned` handler. The camera reports a code several times a second;
 * `onScan(text)` gets it again only after it has been out of view for REPEAT_WINDOW_MS.
 */
export function useRepeatFilter({ onScan, isPaused }) {
  const lastSeenTimesRef = useRef(new Map());
  // In a browser, expo-camera keeps calling the handler that it received first.
  const propsRef = useRef({ onScan, isPaused });
  useEffect(() => {
    propsRef.current = { onScan, isPaused };
  });

  return useCallback(({ data: text }) => {
    const lastSeenTimes = lastSeenTimesRef.current;
    const now = Date.now();
    for (const [seenText, seenAt] of lastSeenTimes) {
      if (now - seenAt > REPEAT_WINDOW_MS) lastSeenTimes.delete(seenText);
    }
    const isRepeat = lastSeenTimes.has(text);
    if (!isRepeat && propsRef.current.isPaused) return;
    lastSeenTimes.set(text, now);
    if (!isRepeat) propsRef.current.onScan(text);
  }, []);
}
