import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { isolateLtr, useFormatters } from '../../../services/formatters';

function AmountLine({ label, coins, isTotal = false }) {
  const text = useFormatters().formatCoins(coins);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      className="flex-row items-center gap-3"
    >
      <AppText
        variant={isTotal ? 'strong' : 'body'}
        tone={isTotal ? 'text' : 'muted'}
        className="flex-1"
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'strong'} tone={isTotal ? 'coin' : 'text'}>
        {text}
      </AppText>
    </View>
  );
}

/** `quote` comes from `quoteTransfer`. */
export function TransferBreakdown({ quote }) {
  const { t } = useTranslation();
  const rate = isolateLtr(`${quote.customsRatePct}%`);
  return (
    <View className="gap-1.5">
      <AmountLine label={t('bank.transfer.recipientGets')} coins={quote.amount} />
      <AmountLine label={t('bank.transfer.customs', { rate })} coins={quote.fee} />
      <View className="my-1 h-px bg-border" />
      <AmountLine isTotal label={t('bank.transfer.total')} coins={quote.total} />
      {quote.balanceAfter >= 0 ? (
        <AmountLine label={t('bank.transfer.balanceAfter')} coins={quote.balanceAfter} />
      ) : null}
    </View>
  );
}
