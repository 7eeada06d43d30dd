export const BRAND_COLORS = { teal: '#0F766E', gold: '#F5B83D', white: '#FFFFFF' };

/** Rifqa's mark: three companions inside an eight-pointed star, on a transparent ground. */
export function renderBrandMarkSvg({
  starColor = BRAND_COLORS.teal,
  figureColor = BRAND_COLORS.white,
  accentColor = BRAND_COLORS.gold,
} = {}) {
  const square = `x="13" y="13" width="74" height="74" rx="11" fill="${starColor}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect ${square}/><rect ${square} transform="rotate(45 50 50)"/>
    <g fill="${figureColor}">
      <circle cx="31" cy="43" r="6"/><path d="M21 67v-5a10 10 0 0 1 20 0v5z"/>
      <circle cx="69" cy="43" r="6"/><path d="M59 67v-5a10 10 0 0 1 20 0v5z"/>
    </g>
    <g fill="${accentColor}" stroke="${starColor}" stroke-width="2.5">
      <circle cx="50" cy="36" r="9"/><path d="M36 72V61a14 14 0 0 1 28 0v11z"/>
    </g>
  </svg>`;
}
