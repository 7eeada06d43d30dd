import { HEX_COLOR_PATTERN } from '../../text.js';

/** The meaning of each index of an avatar's `colors`. */
export const AVATAR_COLOR_SLOTS = ['outfit', 'accent', 'skin', 'background'];

const CLOTH = {
  white: '#FAFAF7',
  green: '#14935A',
  teal: '#14A3A0',
  blue: '#3478E5',
  navy: '#2B3A67',
  purple: '#8457D6',
  pink: '#F27BA9',
  red: '#D93440',
  orange: '#F5822E',
  gold: '#F5B83D',
  sand: '#D2B583',
  black: '#33363F',
};
const SKIN = {
  fair: '#FBD9BC',
  wheat: '#F2C39A',
  honey: '#E2A877',
  bronze: '#C98B58',
  brown: '#A56A40',
  cocoa: '#7E4E2F',
};
const COAT = {
  cream: '#F3E6CF',
  gold: '#F0BC62',
  honey: '#DDA25F',
  brown: '#A56A40',
  cocoa: '#7E4E2F',
  gray: '#8C97A6',
};
const METAL = {
  white: '#F1F4F8',
  silver: '#C3CDD9',
  gray: '#8C97A6',
  gold: '#F0BC62',
  mint: '#9FE0CB',
  rose: '#F7BACB',
};
const BACKGROUND = {
  mint: '#B4E6D5',
  sky: '#B5DBF7',
  lilac: '#D8CAF7',
  rose: '#FBCDD9',
  peach: '#FDD2B0',
  lemon: '#FBE7A1',
  lime: '#CFEAA8',
  night: '#27345E',
};

const defineModel = (skinPalette, outfit, accent, skin, background) => ({
  palettes: { outfit: CLOTH, accent: CLOTH, skin: skinPalette, background: BACKGROUND },
  defaultColors: [CLOTH[outfit], CLOTH[accent], skinPalette[skin], BACKGROUND[background]],
});

export const AVATAR_MODELS = {
  shemagh: defineModel(SKIN, 'white', 'red', 'wheat', 'mint'),
  hijab: defineModel(SKIN, 'purple', 'pink', 'wheat', 'lemon'),
  footballer: defineModel(SKIN, 'green', 'white', 'honey', 'sky'),
  astronaut: defineModel(SKIN, 'white', 'orange', 'wheat', 'night'),
  scout: defineModel(SKIN, 'sand', 'green', 'bronze', 'lime'),
  doctor: defineModel(SKIN, 'white', 'teal', 'honey', 'rose'),
  falcon: defineModel(COAT, 'green', 'gold', 'brown', 'peach'),
  camel: defineModel(COAT, 'red', 'gold', 'honey', 'sky'),
  leopard: defineModel(COAT, 'blue', 'white', 'gold', 'mint'),
  robot: defineModel(METAL, 'blue', 'orange', 'white', 'lilac'),
};

export const AVATAR_MODEL_NAMES = Object.keys(AVATAR_MODELS);

/** Colours that the portraits and the 3D characters share and the user cannot change. */
export const FIXED_AVATAR_COLORS = {
  ink: '#2A2028',
  hair: '#35261F',
  white: '#FFFFFF',
  blush: '#F2706B',
  mouth: '#8E2F35',
  beak: '#F7B52C',
  metal: '#AEB8C4',
  screen: '#1C2747',
  light: '#6FF2E0',
};

const isHexColor = (value) => typeof value === 'string' && HEX_COLOR_PATTERN.test(value);

/** Maps each slot to its colour. A missing or malformed colour becomes the model's default. */
export function resolveAvatarColors({ model, colors }) {
  const { defaultColors } = AVATAR_MODELS[model];
  return Object.fromEntries(
    AVATAR_COLOR_SLOTS.map((slot, index) => [
      slot,
      isHexColor(colors?.[index]) ? colors[index] : defaultColors[index],
    ]),
  );
}

/** Returns `avatar` with a colour in every slot. Null or an unknown model gives the first model. */
export function completeAvatar(avatar) {
  const model = AVATAR_MODEL_NAMES.includes(avatar?.model) ? avatar.model : AVATAR_MODEL_NAMES[0];
  return { model, colors: Object.values(resolveAvatarColors({ model, colors: avatar?.colors })) };
}
