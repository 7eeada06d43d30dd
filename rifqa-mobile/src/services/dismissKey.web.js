import { useEffect, useEffectEvent } from 'react';

/** Calls `onDismiss` when Escape is pressed. */
export function useDismissKey(onDismiss) {
  const handleKeyUp = useEffectEvent((event) => {
    if (event.key === 'Escape') onDismiss();
  });
  useEffect(() => {
    window.addEventListener('keyup', handleKeyUp);
    return () => window.removeEventListener('keyup', handleKeyUp);
  }, []);
}
