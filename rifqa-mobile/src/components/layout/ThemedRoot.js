import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useLayoutEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { PALETTE } from '../../constants/theme';
import { applyTheme, getDirectionProps } from '../../services/appearance';
import { useIsRtl } from '../../services/i18n';
import { usePreferences } from '../../services/preferences';

const AppearanceContext = createContext(null);

/** Returns `{ colors, isDark, isRtl, direction }`. `colors` is for props that take no class. */
export function useTheme() {
  return useContext(AppearanceContext);
}

export function ThemedRoot({ children }) {
  const theme = usePreferences((state) => state.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const resolvedTheme = theme === 'system' ? systemTheme : theme;
  const isRtl = useIsRtl();
  const value = useMemo(
    () => ({
      colors: PALETTE[resolvedTheme],
      isDark: resolvedTheme === 'dark',
      isRtl,
      direction: isRtl ? 'rtl' : 'ltr',
    }),
    [resolvedTheme, isRtl],
  );

  useLayoutEffect(() => applyTheme({ theme, resolvedTheme }), [theme, resolvedTheme]);

  return (
    <AppearanceContext value={value}>
      <View className="flex-1 bg-background" {...getDirectionProps(value.direction)}>
        <StatusBar style={value.isDark ? 'light' : 'dark'} />
        {children}
      </View>
    </AppearanceContext>
  );
}
