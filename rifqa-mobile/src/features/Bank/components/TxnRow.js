import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { IconBadge } from '../../../components/display/IconBadge';
import { Tag } from '../../../components/display/Tag';
import { ListRow } from '../../../components/layout/ListRow';
import { isolateLtr, useFormatters } from '../../../services/formatters';
import {
  describeTxnNote,
  describeTxnTitle,
  getBalanceChange,
  getDefaultOwnerId,
} from '../txnDescription';

const KIND_BADGES = {
  salary: { icon: 'calendar', tone: 'coin' },
  grant: { icon: 'gift', tone: 'success' },
  purchase: { icon: 'bag-handle', tone: 'primary' },
  counter: { icon: 'storefront', tone: 'primary' },
  transfer: { icon: 'swap-horizontal', tone: 'info' },
  fine: { icon: 'warning', tone: 'danger' },
  refund: { icon: 'arrow-undo', tone: 'muted' },
};

/** Shows `txn` from the side of wallet `ownerId`. Without `ownerId` the row names the student. */
export function TxnRow({ txn, ownerId, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDay, formatInteger, getDay } = useFormatters();
  const walletId = ownerId ?? getDefaultOwnerId(txn);
  const change = getBalanceChange(txn, walletId);
  const title = describeTxnTitle(t, txn, walletId);
  const note = describeTxnNote(t, txn, { formatDay, getDay });
  const feeNote =
    txn.fee > 0 && change < 0 ? t('bank.feeNote', { amount: txn.amount, fee: txn.fee }) : null;
  const details = [ownerId ? null : title, note, feeNote].filter(Boolean);

  return (
    <ListRow
      title={ownerId ? title : (txn.fromName ?? txn.toName)}
      leading={<IconBadge {...KIND_BADGES[txn.kind]} />}
      onPress={onPress}
      trailing={
        <View className="items-end">
          <AppText variant="heading" tone={change > 0 ? 'success' : 'text'}>
            {isolateLtr(`${change > 0 ? '+' : '−'}${formatInteger(Math.abs(change))}`)}
          </AppText>
          {txn.isRefunded ? <Tag tone="muted" label={t('bank.undone')} /> : null}
        </View>
      }
    >
      {details.map((detail, index) => (
        <AppText key={index} variant="caption">
          {detail}
        </AppText>
      ))}
      <AppText variant="caption" tone="muted">
        {formatDateTime(txn.createdAt)}
      </AppText>
    </ListRow>
  );
}
