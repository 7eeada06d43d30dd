import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SummaryRow } from '../../../components/display/SummaryRow';
import { isolateLtr, useFormatters } from '../../../services/formatters';

/** `quote` comes from `quoteTransfer`. */
export function TransferBreakdown({ quote }) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const rate = isolateLtr(`${quote.customsRatePct}%`);
  return (
    <View className="gap-1.5">
      <SummaryRow label={t('bank.transfer.recipientGets')} value={formatCoins(quote.amount)} />
      <SummaryRow label={t('bank.transfer.customs', { rate })} value={formatCoins(quote.fee)} />
      <View className="my-1 h-px bg-border" />
      <SummaryRow isTotal label={t('bank.transfer.total')} value={formatCoins(quote.total)} />
      {quote.balanceAfter >= 0 ? (
        <SummaryRow
          label={t('bank.transfer.balanceAfter')}
          value={formatCoins(quote.balanceAfter)}
        />
      ) : null}
    </View>
  );
}
