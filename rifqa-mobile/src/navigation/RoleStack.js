import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { SeasonGuard } from './components/SeasonGuard';
import { RoleTabs } from './RoleTabs';
import { listPermittedScreens } from './screenAccess';

const Stack = createNativeStackNavigator();

/** The navigator of `person`'s role: its tabs, and above them every screen they may open. */
export function RoleStack({ person }) {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      initialRouteName={person ? 'Tabs' : 'SignIn'}
      screenOptions={{ headerShown: false }}
    >
      {person ? <Stack.Screen name="Tabs" component={RoleTabs} /> : null}
      {listPermittedScreens(person).map((screen) => (
        <Stack.Screen
          key={screen.name}
          name={screen.name}
          getComponent={screen.getComponent}
          options={{ title: t(screen.titleKey) }}
          layout={({ children }) => <SeasonGuard screen={screen}>{children}</SeasonGuard>}
        />
      ))}
    </Stack.Navigator>
  );
}
