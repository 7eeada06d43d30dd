export const guestsFeature = { screens: [] };
