/** Returns a square SVG portrait. */
export function renderPortraitSvg() {
  return '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><rect width="100" height="100" fill="#E0F2EF"/><circle cx="50" cy="40" r="18" fill="#0F766E"/><circle cx="50" cy="100" r="36" fill="#0F766E"/></svg>';
}
