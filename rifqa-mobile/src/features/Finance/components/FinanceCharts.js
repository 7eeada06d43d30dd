import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LEDGER_DIRECTIONS, toHalalas } from 'rifqa-core/Finance';
import { AppText } from '../../../components/display/AppText';
import { ColumnChart } from '../../../components/display/ColumnChart';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../services/formatters';
import { DIRECTION_STYLES } from '../directionStyles';

const CHART_MONTH_COUNT = 6;

/** Returns the totals of the CHART_MONTH_COUNT calendar months that end with the latest one. */
function selectChartMonths(months) {
  const latestDate = parseISO(months.at(-1).month);
  return months.filter(
    ({ month }) => differenceInCalendarMonths(latestDate, parseISO(month)) < CHART_MONTH_COUNT,
  );
}

function MonthChart({ months }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  // Only bar heights come from these numbers. No amount is computed or shown from them.
  const rows = selectChartMonths(months).map(({ month, income, outgoing }) => ({
    label: formatDay(`${month}-01`, 'MMM'),
    income: Number(income),
    outgoing: Number(outgoing),
  }));
  const series = LEDGER_DIRECTIONS.map((direction) => ({
    key: direction,
    label: t(`finance.totals.${direction}`),
    tone: DIRECTION_STYLES[direction].tone,
  }));
  return <ColumnChart title={t('finance.byMonth')} rows={rows} series={series} />;
}

function CategoryChart({ summary, direction }) {
  const { t } = useTranslation();
  const { formatRiyals } = useFormatters();
  const totals = summary.categories.filter((total) => total.direction === direction);
  if (totals.length === 0) return null;

  return (
    <Card className="gap-3">
      <AppText variant="strong" role="heading">
        {t(`finance.byCategory.${direction}`)}
      </AppText>
      {totals.map(({ category, amount }) => (
        <View key={category} className="gap-1">
          <View className="flex-row items-center gap-3">
            <AppText variant="caption" tone="muted" className="flex-1">
              {t(`finance.categories.${category}`)}
            </AppText>
            <AppText variant="label">{formatRiyals(amount)}</AppText>
          </View>
          <ProgressBar
            label={t(`finance.categories.${category}`)}
            value={toHalalas(amount)}
            max={toHalalas(summary[direction])}
            tone={DIRECTION_STYLES[direction].tone}
          />
        </View>
      ))}
    </Card>
  );
}

export function FinanceCharts({ summary }) {
  if (summary.months.length === 0) return null;
  return (
    <>
      <MonthChart months={summary.months} />
      {LEDGER_DIRECTIONS.map((direction) => (
        <CategoryChart key={direction} summary={summary} direction={direction} />
      ))}
    </>
  );
}
