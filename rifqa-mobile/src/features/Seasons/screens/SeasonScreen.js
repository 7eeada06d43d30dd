import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDayInZone } from 'rifqa-core';
import { translateCityName } from 'rifqa-core/Seasons';
import { AppText } from '../../../components/display/AppText';
import { StatTile } from '../../../components/display/StatTile';
import { Tag } from '../../../components/display/Tag';
import { IconButton } from '../../../components/forms/IconButton';
import { Card } from '../../../components/layout/Card';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Screen } from '../../../components/layout/Screen';
import { TileGrid } from '../../../components/layout/TileGrid';
import { isolateLtr, useFormatters } from '../../../services/formatters';
import { PrayerTimesCard } from '../../Prayer/components/PrayerTimesCard';
import {
  CarryOverButton,
  ClosedNotice,
  DraftActions,
  TransitionButton,
  UndecidedExpensesNotice,
} from '../components/SeasonActions';
import { SeasonStatusTag } from '../components/SeasonStatusTag';
import { useSeasons } from '../seasons.hooks';

function SeasonSummary({ season }) {
  const { t, i18n } = useTranslation();
  const { formatDay, formatHijriDay, formatInteger } = useFormatters();
  const nextSalaryDay = getDayInZone(season.nextSalaryAt, season.timezone);
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row flex-wrap gap-2">
          <SeasonStatusTag status={season.status} />
          <Tag tone="muted" icon="location" label={translateCityName(season.city, i18n.language)} />
        </View>
        <View className="flex-row flex-wrap gap-3">
          {['startDate', 'endDate'].map((key) => (
            <View key={key} className="grow">
              <AppText variant="caption" tone="muted">
                {t(`seasons.${key}`)}
              </AppText>
              <AppText variant="label">{formatDay(season[key])}</AppText>
              <AppText variant="caption">{formatHijriDay(season[key])}</AppText>
            </View>
          ))}
        </View>
        {season.status === 'active' && season.salaryCoins > 0 && nextSalaryDay <= season.endDate ? (
          <Tag
            tone="coin"
            icon="wallet"
            label={t('seasons.nextSalary', { day: formatDay(nextSalaryDay, 'd MMMM') })}
          />
        ) : null}
      </Card>
      <TileGrid>
        <StatTile
          value={formatInteger(season.salaryCoins)}
          label={t('seasons.salaryPeriod', { count: season.salaryEveryDays })}
        />
        <StatTile value={isolateLtr(`${season.customsRatePct}%`)} label={t('seasons.customs')} />
      </TileGrid>
    </>
  );
}

export function SeasonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const seasonsQuery = useSeasons();
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('seasons.edit')}
      onPress={() => navigation.navigate('SeasonForm', route.params)}
    />
  );

  return (
    <RecordLoader title={t('seasons.season')} query={seasonsQuery} id={route.params.seasonId}>
      {(season) => (
        <Screen title={season.name} actions={season.status === 'closed' ? null : editButton}>
          <SeasonSummary season={season} />
          {season.status === 'draft' ? <DraftActions season={season} /> : null}
          {season.status === 'closed' ? <ClosedNotice season={season} /> : null}
          {season.status === 'active' ? (
            <>
              <CarryOverButton />
              <PrayerTimesCard location={season} />
              <UndecidedExpensesNotice />
              <TransitionButton season={season} transition="close" />
            </>
          ) : null}
        </Screen>
      )}
    </RecordLoader>
  );
}
