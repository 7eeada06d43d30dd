import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBar } from '../components/feedback/OfflineBar';
import { useTheme } from '../components/layout/ThemedRoot';
import { PersonContext, useAccountStore } from '../services/accountStore';
import { QueryCacheProvider } from '../services/queryCache';
import { ClosedSeasonBar } from './components/ClosedSeasonBar';
import { FEATURES } from './features';
import { createLinking } from './linking';
import { RoleStack } from './RoleStack';

const ACCOUNT_COMPONENTS = FEATURES.flatMap((feature) => feature.accountComponents ?? []);

function AccountNavigation({ person, isLaunch, onReady }) {
  const { t } = useTranslation();
  const { colors, isDark, direction } = useTheme();
  const insets = useSafeAreaInsets();
  const linking = useMemo(() => createLinking(person), [person]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...colors, notification: colors.danger } }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      linking={linking}
      // Only the launch follows the URL. After a sign-in or a switch, the account starts at home.
      initialState={isLaunch ? undefined : { routes: [{ name: linking.config.initialRouteName }] }}
      onReady={onReady}
      theme={theme}
      direction={direction}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <BottomSheetModalProvider>
        <View className="flex-1" style={{ paddingTop: insets.top }}>
          <OfflineBar />
          <ClosedSeasonBar />
          {person ? ACCOUNT_COMPONENTS.map((Component, index) => <Component key={index} />) : null}
          <RoleStack person={person} />
        </View>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const account = useAccountStore((state) => state.accounts[state.activeAccountId] ?? null);
  const viewedSeasonId = useAccountStore((state) => state.viewedSeason?.id);
  // While an admin reads a past season, screens treat it as the person's own closed season.
  const person = useMemo(
    () =>
      viewedSeasonId ? { ...account, seasonId: viewedSeasonId, seasonStatus: 'closed' } : account,
    [account, viewedSeasonId],
  );
  const [isLaunch, setIsLaunch] = useState(true);

  return (
    <PersonContext key={`${person?.id}:${person?.role}:${viewedSeasonId}`} value={person}>
      <QueryCacheProvider
        accountId={viewedSeasonId ? null : person?.id}
        seasonId={person?.seasonId}
      >
        <AccountNavigation person={person} isLaunch={isLaunch} onReady={() => setIsLaunch(false)} />
      </QueryCacheProvider>
    </PersonContext>
  );
}
