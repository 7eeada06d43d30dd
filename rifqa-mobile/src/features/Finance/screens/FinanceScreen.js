import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LEDGER_DIRECTIONS, LEDGER_PERIODS } from 'rifqa-core/Finance';
import { FactList } from '../../../components/display/FactList';
import { IconBadge } from '../../../components/display/IconBadge';
import { Tag } from '../../../components/display/Tag';
import { QueryView } from '../../../components/feedback/QueryView';
import { Button } from '../../../components/forms/Button';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { usePerson } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useCoinSupply } from '../../Bank/bank.hooks';
import { CommitteeRow } from '../../Committees/components/CommitteeRow';
import { useIsCurrentSeason } from '../../Seasons/seasons.hooks';
import { AddEntryButton } from '../components/AddEntryButton';
import { EmptyLedger } from '../components/EmptyLedger';
import { FinanceCharts } from '../components/FinanceCharts';
import { LedgerEntryRow } from '../components/LedgerEntryRow';
import { RiyalBalanceCard } from '../components/RiyalBalanceCard';
import { useFinanceSummary, useLedgerEntries } from '../finance.hooks';

const RECENT_ENTRY_COUNT = 3;

function RecentEntries({ period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entriesQuery = useLedgerEntries({ period });
  return (
    <Section
      title={t('finance.ledger')}
      action={
        <Button
          isCompact
          variant="plain"
          label={t('finance.allEntries')}
          onPress={() => navigation.navigate('Ledger', { period })}
        />
      }
    >
      <QueryView query={entriesQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyLedger />
          ) : (
            items
              .slice(0, RECENT_ENTRY_COUNT)
              .map((entry) => <LedgerEntryRow key={entry.id} entry={entry} />)
          )
        }
      </QueryView>
    </Section>
  );
}

function CoinSupplyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCoins } = useFormatters();
  const { data: supply } = useCoinSupply();
  return (
    <ListRow
      title={t('bank.supply.title')}
      subtitle={supply && t('finance.inCirculation', { coins: formatCoins(supply.inCirculation) })}
      leading={<IconBadge icon="stats-chart" tone="coin" />}
      onPress={() => navigation.navigate('CoinSupply')}
    />
  );
}

function FinanceSummary({ summary, period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRiyals } = useFormatters();
  const hasSeason = usePerson().seasonId !== null;
  const isSeasonWritable = useIsSeasonWritable();
  const pendingCount = summary.committees.reduce(
    (total, committee) => total + committee.pendingCount,
    0,
  );

  return (
    <>
      <RiyalBalanceCard
        label={t(`finance.balance.${period}`)}
        amount={summary.balance}
        figures={LEDGER_DIRECTIONS.map((direction) => ({
          label: t(`finance.totals.${direction}`),
          amount: summary[direction],
        }))}
      />
      <FactList
        facts={summary.funds.map(({ fund, balance }) => ({
          label: t(`finance.fundBalances.${fund}`),
          value: formatRiyals(balance),
        }))}
      />
      {isSeasonWritable && pendingCount > 0 ? (
        <ListRow
          title={t('expenses.awaiting')}
          leading={<IconBadge icon="receipt" tone="coin" />}
          trailing={<Tag tone="coin" label={String(pendingCount)} />}
          onPress={() => navigation.navigate('Expenses')}
        />
      ) : null}
      {hasSeason ? <CoinSupplyRow /> : null}
      <RecentEntries period={period} />
      <FinanceCharts summary={summary} />
      {summary.committees.length > 0 ? (
        <Section title={t('finance.committeeSpending')}>
          {summary.committees.map((committee) => (
            <CommitteeRow key={committee.id} committee={committee} />
          ))}
        </Section>
      ) : null}
    </>
  );
}

export function FinanceScreen() {
  const { t } = useTranslation();
  const { seasonId, seasonStatus } = usePerson();
  const isBetweenSeasons = useIsCurrentSeason() && seasonStatus !== 'active';
  const [period, setPeriod] = useState(isBetweenSeasons ? 'all' : 'season');
  const summaryQuery = useFinanceSummary(period);

  return (
    <Screen title={t('finance.title')} actions={<AddEntryButton />}>
      {seasonId ? (
        <SegmentedTabs
          options={LEDGER_PERIODS.map((value) => ({ value, label: t(`finance.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      ) : null}
      <QueryView query={summaryQuery}>
        {(summary) => <FinanceSummary summary={summary} period={period} />}
      </QueryView>
    </Screen>
  );
}
