import { MoreScreen } from './components/MoreScreen';
import { ROLE_LAYOUTS } from './roleLayouts';
import { getScreen } from './screenAccess';

const MORE_SCREEN = {
  name: 'More',
  path: 'more',
  titleKey: 'navigation.more',
  icon: 'grid',
  permission: 'signedIn',
  getComponent: () => MoreScreen,
};

export function listTabScreens(role) {
  return ROLE_LAYOUTS[role].tabNames.map((name) =>
    name === MORE_SCREEN.name ? MORE_SCREEN : getScreen(name),
  );
}
