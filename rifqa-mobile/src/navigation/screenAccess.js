import { hasPermission } from 'rifqa-core';
import { FEATURES } from './features';
import { ROLE_LAYOUTS } from './roleLayouts';

const FEATURE_SCREENS = FEATURES.flatMap((feature) => feature.screens);

export function getScreen(screenName) {
  const screen = FEATURE_SCREENS.find(({ name }) => name === screenName);
  if (!screen) throw new Error(`No feature declares a screen named "${screenName}".`);
  return screen;
}

/** Returns the screens that `person` (null when signed out) can open. */
export function listPermittedScreens(person) {
  return FEATURE_SCREENS.filter(
    (screen) => hasPermission(person, screen.permission) && !(person && screen.isSignedOutOnly),
  );
}

/** Returns the non-empty sections of the More tab, without the screens that have a tab. */
export function listMenuSections(person, { isCurrentSeason }) {
  const { tabNames, menuSections } = ROLE_LAYOUTS[person.role];
  const isListed = (screen) =>
    hasPermission(person, screen.permission) &&
    !tabNames.includes(screen.name) &&
    (isCurrentSeason || !screen.needsCurrentSeason);
  return menuSections
    .map((section) => ({
      ...section,
      screens: section.screenNames.map(getScreen).filter(isListed),
    }))
    .filter((section) => section.screens.length > 0);
}
