import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useIsOnline } from '../../services/connectivity';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

export function OfflineBar() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Animated.View entering={FadeInUp}>
      <View
        role="status"
        aria-live="polite"
        className="flex-row items-center justify-center gap-2 bg-text py-1"
      >
        <Icon name="cloud-offline" tone="background" size={16} />
        <AppText variant="label" tone="background">
          {t('common.offline')}
        </AppText>
      </View>
    </Animated.View>
  );
}
