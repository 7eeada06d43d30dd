import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Button } from '../../components/forms/Button';
import { setViewedSeason, useAccountStore } from '../../services/accountStore';

export function ViewedSeasonBar() {
  const { t } = useTranslation();
  const viewedSeason = useAccountStore((state) => state.viewedSeason);
  if (!viewedSeason) return null;
  return (
    <View className="flex-row items-center gap-2 bg-coin-soft ps-5">
      <AppText variant="label" tone="coin" className="flex-1" numberOfLines={2}>
        {t('navigation.viewingSeason', { name: viewedSeason.name })}
      </AppText>
      <Button
        isCompact
        variant="plain"
        label={t('navigation.leaveViewedSeason')}
        onPress={() => setViewedSeason(null)}
      />
    </View>
  );
}
