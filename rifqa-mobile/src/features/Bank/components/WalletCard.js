import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { useFormatters } from '../../../services/formatters';
import { CoinTotalCard } from './CoinTotalCard';

function NextSalary({ nextSalaryAt, salaryCoins }) {
  const { t } = useTranslation();
  const { formatCoins, formatDay, formatHijriDay, getDay } = useFormatters();
  const day = nextSalaryAt && getDay(nextSalaryAt);
  return (
    <View className="flex-row items-center gap-3 border-t border-on-primary/20 pt-3">
      <Icon name="calendar" tone="onPrimary" />
      <View className="flex-1">
        <AppText variant="label" tone="onPrimary">
          {day ? t('bank.nextSalary', { coins: formatCoins(salaryCoins) }) : t('bank.noMoreSalary')}
        </AppText>
        {day ? (
          <AppText variant="caption" tone="onPrimary">
            {`${formatDay(day, 'EEEE d MMMM')} (${formatHijriDay(day)})`}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function WalletCard({ wallet }) {
  const { t } = useTranslation();
  return (
    <CoinTotalCard label={t('bank.balance')} coins={wallet.balance}>
      {wallet.salaryCoins > 0 ? (
        <NextSalary nextSalaryAt={wallet.nextSalaryAt} salaryCoins={wallet.salaryCoins} />
      ) : null}
    </CoinTotalCard>
  );
}
