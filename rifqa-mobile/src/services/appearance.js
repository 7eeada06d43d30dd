import { colorScheme } from 'nativewind';
import { I18nManager } from 'react-native';

/**
 * The layout follows getDirectionProps at once. This sets the native default for the next launch,
 * except on iOS, where expo-localization resets it to the phone's language.
 */
export function applyDirection({ isRtl }) {
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
}

export function applyTheme({ theme }) {
  colorScheme.set(theme);
}

/** Returns the View props that lay a subtree out in `direction` ('ltr' or 'rtl'). */
export function getDirectionProps(direction) {
  return { style: { direction } };
}

/** React Native mirrors a Text's left and right under a right-to-left layout. */
export function getTextAlign(align) {
  return { start: 'left', center: 'center', end: 'right' }[align];
}
