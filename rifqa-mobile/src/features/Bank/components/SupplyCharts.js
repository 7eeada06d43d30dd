import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addCalendarDays, HOUR_MS } from 'rifqa-core';
import { groupSupplyPeriods } from 'rifqa-core/Bank';
import { AppText } from '../../../components/display/AppText';
import { ColumnChart } from '../../../components/display/ColumnChart';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useNow } from '../../../services/time.hooks';

const MAX_COLUMN_COUNT = 7;
const RANGES = ['wholeSeason', 'lastDays'];

/** `days` must not be empty. The charts end today or, in a closed season, on the last of `days`. */
export function SupplyCharts({ days }) {
  const { t } = useTranslation();
  const { formatDay, getDay } = useFormatters();
  const today = getDay(useNow(HOUR_MS));
  const isSeasonActive = useIsSeasonWritable();
  const [range, setRange] = useState('wholeSeason');
  const lastTxnDay = days.at(-1).date;
  const lastDay = isSeasonActive && today > lastTxnDay ? today : lastTxnDay;
  const firstDay =
    range === 'wholeSeason' ? days[0].date : addCalendarDays(lastDay, 1 - MAX_COLUMN_COUNT);
  const { periodDays, periods } = groupSupplyPeriods(days, {
    firstDay,
    lastDay,
    maxPeriodCount: MAX_COLUMN_COUNT,
  });
  const rows = periods.map((period) => ({ ...period, label: formatDay(period.endDay, 'd/M') }));
  const buildSeries = (key, tone) => ({ key, tone, label: t(`bank.supply.${key}`) });

  return (
    <>
      <SegmentedTabs
        options={RANGES.map((value) => ({ value, label: t(`bank.supply.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      <ColumnChart
        title={t('bank.supply.flowChart')}
        rows={rows}
        series={[buildSeries('issued', 'primary'), buildSeries('removed', 'coin')]}
      />
      <ColumnChart
        title={t('bank.supply.circulationChart')}
        rows={rows}
        series={[buildSeries('inCirculation', 'info')]}
      />
      {periodDays > 1 ? (
        <AppText variant="caption" tone="muted" align="center">
          {t('bank.supply.periodHint', { dayCount: periodDays })}
        </AppText>
      ) : null}
    </>
  );
}
