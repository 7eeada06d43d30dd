import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { usePerson } from '../../../services/accountStore';
import { useIsOnline } from '../../../services/connectivity';
import { useOwnTxns, useWallet } from '../bank.hooks';
import { TxnRow } from '../components/TxnRow';
import { WalletCard } from '../components/WalletCard';

export function BankScreen({ navigation }) {
  const { t } = useTranslation();
  const person = usePerson();
  const isOnline = useIsOnline();
  const walletQuery = useWallet();
  const txnsQuery = useOwnTxns(walletQuery.data?.balance);
  const canTransfer = isOnline && person.seasonStatus === 'active';

  if (!walletQuery.data) {
    return (
      <Screen title={t('bank.title')}>
        <QueryView query={walletQuery} />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('bank.title')}
      query={txnsQuery}
      renderItem={(txn) => <TxnRow txn={txn} ownerId={person.id} />}
      empty={
        <StateMessage
          icon="wallet-outline"
          tone="coin"
          title={t('bank.emptyTitle')}
          message={t('bank.emptyMessage')}
        />
      }
    >
      <WalletCard wallet={walletQuery.data} />
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          icon="send"
          label={t('bank.transfer.title')}
          disabled={!canTransfer}
          onPress={() => navigation.navigate('Transfer')}
        />
        <Button
          className="flex-1"
          variant="secondary"
          icon="qr-code"
          label={t('bank.receive.title')}
          onPress={() => navigation.navigate('Receive')}
        />
      </View>
      {canTransfer ? null : (
        <AppText variant="caption" tone="muted" align="center">
          {t(isOnline ? 'refusals.NO_ACTIVE_SEASON' : 'moneyAction.offline')}
        </AppText>
      )}
      <Section title={t('bank.transactions')} />
    </ListScreen>
  );
}
