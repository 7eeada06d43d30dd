import { listPermittedScreens } from './screenAccess';
import { listTabScreens } from './tabScreens';

/** Maps URLs under /app to screens. A tab that is pushed onto the stack lives under /app/view. */
export function createLinking(person) {
  const tabScreens = person ? listTabScreens(person.role) : [];
  const screens = Object.fromEntries(
    listPermittedScreens(person).map((screen) => [
      screen.name,
      tabScreens.includes(screen) ? `view/${screen.path}` : screen.path,
    ]),
  );
  if (person) {
    screens.Tabs = {
      screens: Object.fromEntries(tabScreens.map(({ name, path }) => [name, path])),
    };
  }
  return {
    prefixes: ['rifqa://'],
    config: { path: 'app', initialRouteName: person ? 'Tabs' : 'SignIn', screens },
  };
}
