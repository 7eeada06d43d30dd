import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateCityName } from 'rifqa-core/Seasons';
import { AppText } from '../../../components/display/AppText';
import { Screen } from '../../../components/layout/Screen';
import { AlertPermissionBanner } from '../../Alerts/components/AlertPermissionBanner';
import { AdhanToggle } from '../../Alerts/components/AlertToggle';
import { DayHeading } from '../../Schedule/components/DayHeading';
import { SeasonLoader } from '../../Seasons/components/SeasonLoader';
import { NextPrayerCard } from '../components/NextPrayerCard';
import { PrayerTimesCard } from '../components/PrayerTimesCard';
import { usePrayerDay } from '../prayer.hooks';

function renderAdhanToggle(name) {
  return name === 'sunrise' ? <View className="h-11 w-11" /> : <AdhanToggle prayer={name} />;
}

function PrayerTimes({ season }) {
  const { t, i18n } = useTranslation();
  const { today } = usePrayerDay(season);
  return (
    <Screen title={t('prayer.title')} subtitle={translateCityName(season.city, i18n.language)}>
      <AlertPermissionBanner />
      <NextPrayerCard location={season} />
      <DayHeading day={today} today={today} />
      <PrayerTimesCard location={season} renderAction={renderAdhanToggle} />
      <AppText variant="caption" tone="muted" align="center">
        {t('prayer.method')}
      </AppText>
    </Screen>
  );
}

export function PrayerTimesScreen() {
  const { t } = useTranslation();
  return (
    <SeasonLoader title={t('prayer.title')}>
      {(season) => <PrayerTimes season={season} />}
    </SeasonLoader>
  );
}
