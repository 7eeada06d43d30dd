import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { StatTile } from '../../../components/display/StatTile';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { TileGrid } from '../../../components/layout/TileGrid';
import { useFormatters } from '../../../services/formatters';
import { useCoinSupply } from '../bank.hooks';
import { CoinTotalCard } from '../components/CoinTotalCard';
import { SupplyCharts } from '../components/SupplyCharts';

const TOTAL_TILES = [
  { fieldName: 'issued', icon: 'add-circle', tone: 'success' },
  { fieldName: 'spent', icon: 'bag-handle', tone: 'primary' },
  { fieldName: 'fined', icon: 'warning', tone: 'danger' },
  { fieldName: 'customs', icon: 'swap-horizontal', tone: 'info' },
];

function SupervisorGrants({ grantTotals, totalGranted }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  return (
    <Section title={t('bank.supply.bySupervisor')}>
      {grantTotals.map(({ personId, displayName, avatar, amount, grantCount }) => (
        <ListRow
          key={personId}
          title={displayName}
          subtitle={t('bank.supply.grantCount', { count: grantCount })}
          leading={<AvatarPortrait avatar={avatar} />}
          trailing={
            <AppText variant="heading" tone="coin" align="end" className="min-w-16">
              {formatInteger(amount)}
            </AppText>
          }
        >
          <View className="mt-1.5">
            <ProgressBar label={displayName} value={amount} max={totalGranted} tone="coin" />
          </View>
        </ListRow>
      ))}
    </Section>
  );
}

function SupplyFigures({ supply }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  return (
    <>
      <CoinTotalCard label={t('bank.supply.inCirculation')} coins={supply.inCirculation}>
        <AppText variant="caption" tone="onPrimary">
          {t('bank.supply.inCirculationHint')}
        </AppText>
      </CoinTotalCard>
      <TileGrid>
        {TOTAL_TILES.map(({ fieldName, icon, tone }) => (
          <StatTile
            key={fieldName}
            icon={icon}
            tone={tone}
            label={t(`bank.supply.${fieldName}`)}
            value={formatInteger(supply[fieldName])}
          />
        ))}
      </TileGrid>
      <SupplyCharts days={supply.days} />
      {supply.grantsBySupervisor.length > 0 ? (
        <SupervisorGrants grantTotals={supply.grantsBySupervisor} totalGranted={supply.granted} />
      ) : null}
    </>
  );
}

export function CoinSupplyScreen({ navigation }) {
  const { t } = useTranslation();
  const supplyQuery = useCoinSupply();
  return (
    <Screen
      title={t('bank.supply.title')}
      actions={
        <IconButton
          icon="receipt-outline"
          label={t('bank.history.title')}
          onPress={() => navigation.navigate('CoinHistory')}
        />
      }
    >
      <QueryView query={supplyQuery}>
        {(supply) =>
          supply.days.length > 0 ? (
            <SupplyFigures supply={supply} />
          ) : (
            <StateMessage
              icon="stats-chart-outline"
              title={t('bank.supply.emptyTitle')}
              message={t('bank.supply.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
