import { colorScheme } from 'nativewind';

export function applyDirection({ language, isRtl }) {
  document.documentElement.lang = language;
  document.documentElement.dir = isRtl ? 'rtl' : 'ltr';
}

/** NativeWind renders 'system' as light in a browser, so it gets the resolved theme. */
export function applyTheme({ resolvedTheme }) {
  colorScheme.set(resolvedTheme);
  document.documentElement.style.colorScheme = resolvedTheme;
}

export function getDirectionProps(direction) {
  return { dir: direction };
}

/** Text has dir="auto" in a browser, so CSS `start` would follow the content, not the layout. */
export function getTextAlign(align, isRtl) {
  if (align === 'center') return 'center';
  return (align === 'start') === isRtl ? 'right' : 'left';
}
