import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the hint or error under a field.
const INPUT_BOTTOM_MARGIN = 36;

function scrollToFocusedInput(scrollComponent) {
  const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;
  if (!input || !scrollComponent) return;
  const viewport = scrollComponent.getNativeScrollRef();
  if (!viewport.contains(input)) return;
  const inputBottom = input.getBoundingClientRect().bottom + INPUT_BOTTOM_MARGIN;
  const overflow = inputBottom - viewport.getBoundingClientRect().bottom;
  if (overflow > 0) viewport.scrollTo({ y: viewport.scrollTop + overflow });
}

/** Returns ScrollView or FlatList props that keep its focused input above the keyboard. */
export function useFocusedInputScroll() {
  const ref = useRef(null);
  // iOS resizes the viewport before `keyboardDidShow`, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(ref.current),
    );
    return () => subscription.remove();
  }, []);
  return { ref, onLayout: () => scrollToFocusedInput(ref.current) };
}
