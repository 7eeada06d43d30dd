import {
  darkenColor,
  FIXED_AVATAR_COLORS,
  lightenColor,
  mixColors,
  resolveAvatarColors,
} from 'rifqa-core/Avatars';

/** Maps every colour name that a scene node can use to its value for `avatar`. */
export function createScenePalette(avatar) {
  const colors = resolveAvatarColors(avatar);
  const pedestal = lightenColor(colors.background, 0.85);
  return {
    ...FIXED_AVATAR_COLORS,
    ...colors,
    outfitDark: darkenColor(colors.outfit),
    accentDark: darkenColor(colors.accent),
    accentLight: lightenColor(colors.accent, 0.75),
    skinDark: darkenColor(colors.skin, 0.25),
    skinDarkest: darkenColor(colors.skin, 0.7),
    skinLight: lightenColor(colors.skin, 0.75),
    cheek: mixColors(colors.skin, FIXED_AVATAR_COLORS.blush, 0.45),
    nose: mixColors(colors.skin, FIXED_AVATAR_COLORS.mouth, 0.14),
    pedestal,
    shadow: darkenColor(pedestal, 0.1),
  };
}
