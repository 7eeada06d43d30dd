import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { hasPermission } from 'rifqa-core';
import { IsTabContext } from '../components/layout/ScreenFrame';
import { usePerson } from '../services/accountStore';
import { LockedTabScreen } from './components/LockedTabScreen';
import { PillTabBar } from './components/PillTabBar';
import { SeasonGuard } from './components/SeasonGuard';
import { TabScene } from './components/TabScene';
import { listTabScreens } from './tabScreens';

const Tab = createBottomTabNavigator();

export function RoleTabs() {
  const { t } = useTranslation();
  const person = usePerson();
  return (
    <IsTabContext value>
      <Tab.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <PillTabBar {...props} />}
      >
        {listTabScreens(person.role).map((screen) => (
          <Tab.Screen
            key={screen.name}
            name={screen.name}
            getComponent={screen.getComponent}
            options={{
              title: t(screen.tabTitleKey ?? screen.titleKey),
              icon: screen.icon,
              TabBadge: screen.TabBadge,
            }}
            layout={({ children }) => (
              <TabScene>
                {hasPermission(person, screen.permission) ? (
                  <SeasonGuard screen={screen}>{children}</SeasonGuard>
                ) : (
                  <LockedTabScreen title={t(screen.titleKey)} />
                )}
              </TabScene>
            )}
          />
        ))}
      </Tab.Navigator>
    </IsTabContext>
  );
}
