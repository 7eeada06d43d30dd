import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addCalendarDays } from 'rifqa-core';
import { groupSupplyPeriods } from 'rifqa-core/Bank';
import { AppText } from '../../../components/display/AppText';
import { ColumnChart } from '../../../components/display/ColumnChart';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { useFormatters } from '../../../services/formatters';

const MAX_COLUMN_COUNT = 7;
const RANGES = ['wholeSeason', 'lastDays'];

/** `days` must not be empty. The charts end on the last day with a transaction. */
export function SupplyCharts({ days }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [range, setRange] = useState('wholeSeason');
  const lastDay = days.at(-1).date;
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
