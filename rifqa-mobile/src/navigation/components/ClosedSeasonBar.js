import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Button } from '../../components/forms/Button';
import { setViewedSeason, useAccountStore, usePerson } from '../../services/accountStore';

function ViewedSeasonBar({ viewedSeason }) {
  const { t } = useTranslation();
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

/** Explains why the screens under it offer no action that changes the season. */
export function ClosedSeasonBar() {
  const { t } = useTranslation();
  const isClosed = usePerson()?.seasonStatus === 'closed';
  const viewedSeason = useAccountStore((state) => state.viewedSeason);
  if (!isClosed) return null;
  if (viewedSeason) return <ViewedSeasonBar viewedSeason={viewedSeason} />;
  return (
    <View className="flex-row items-center justify-center gap-2 bg-muted-soft px-5 py-1.5">
      <Icon name="lock-closed" tone="muted" size={15} />
      <AppText variant="label" tone="muted" className="shrink">
        {t('navigation.seasonClosed')}
      </AppText>
    </View>
  );
}
