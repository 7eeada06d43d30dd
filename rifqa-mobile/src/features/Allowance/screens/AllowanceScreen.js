import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { IconBadge } from '../../../components/display/IconBadge';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { StatTile } from '../../../components/display/StatTile';
import { Banner } from '../../../components/feedback/Banner';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { TileGrid } from '../../../components/layout/TileGrid';
import { usePermission } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { getRemaining, useAllowance } from '../allowance.hooks';

function RemainingCard({ label, icon, tone, limit, used }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const remaining = getRemaining(limit, used);
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={icon} tone={tone} />
        <View className="flex-1">
          <AppText variant="strong">{label}</AppText>
          <AppText variant="caption" tone="muted">
            {t('allowance.usage', { used: formatInteger(used), limit: formatInteger(limit) })}
          </AppText>
        </View>
        <AppText variant="title" tone={remaining > 0 ? tone : 'danger'}>
          {formatInteger(remaining)}
        </AppText>
      </View>
      <ProgressBar label={label} value={remaining} max={limit} tone={tone} />
    </Card>
  );
}

function AllowanceFigures({ allowance }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const formatCap = (cap) => (cap === null ? t('allowance.limits.noCap') : formatInteger(cap));
  return (
    <>
      <RemainingCard
        label={t('allowance.coinsLeft')}
        icon="gift"
        tone="coin"
        limit={allowance.coinLimit}
        used={allowance.coinsUsed}
      />
      <RemainingCard
        label={t('allowance.pointsLeft')}
        icon="flag"
        tone="primary"
        limit={allowance.pointLimit}
        used={allowance.pointsUsed}
      />
      {allowance.saleCap === null && allowance.fineCap === null ? null : (
        <TileGrid>
          <StatTile
            icon="storefront"
            label={t('allowance.limits.saleCap')}
            value={formatCap(allowance.saleCap)}
          />
          <StatTile
            icon="warning"
            tone="danger"
            label={t('allowance.limits.fineCap')}
            value={formatCap(allowance.fineCap)}
          />
        </TileGrid>
      )}
      <Banner icon="moon" message={t('allowance.resetHint')} />
    </>
  );
}

export function AllowanceScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isAdmin = usePermission('admin');
  const canManageLimits = usePermission('manageLimits');
  const allowanceQuery = useAllowance();

  if (isAdmin) {
    const limitsAction = {
      icon: 'options',
      label: t('allowance.limits.title'),
      onPress: () => navigation.navigate('Limits'),
    };
    return (
      <Screen title={t('allowance.title')}>
        <StateMessage
          icon="infinite"
          title={t('allowance.adminTitle')}
          message={t('allowance.adminMessage')}
          action={canManageLimits ? limitsAction : null}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('allowance.title')}
      subtitle={allowanceQuery.data ? formatDay(allowanceQuery.data.date, 'EEEE d MMMM') : null}
    >
      <QueryView query={allowanceQuery}>
        {(allowance) => <AllowanceFigures allowance={allowance} />}
      </QueryView>
      <Button
        variant="secondary"
        icon="receipt-outline"
        label={t('bank.history.title')}
        onPress={() => navigation.navigate('CoinHistory')}
      />
    </Screen>
  );
}
