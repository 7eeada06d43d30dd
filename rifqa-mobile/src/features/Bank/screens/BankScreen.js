import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { usePerson } from '../../../services/accountStore';
import { useIsOnline } from '../../../services/connectivity';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useOwnTxns, useWallet } from '../bank.hooks';
import { MoneyOfflineBanner } from '../components/MoneyOfflineBanner';
import { TxnRow } from '../components/TxnRow';
import { WalletCard } from '../components/WalletCard';

function WalletActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          icon="send"
          label={t('bank.transfer.title')}
          disabled={!isOnline}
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
      <MoneyOfflineBanner />
    </>
  );
}

export function BankScreen() {
  const { t } = useTranslation();
  const person = usePerson();
  const isSeasonWritable = useIsSeasonWritable();
  const walletQuery = useWallet();
  const txnsQuery = useOwnTxns(walletQuery.data?.balance);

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
      {isSeasonWritable ? <WalletActions /> : null}
      <Section title={t('bank.transactions')} />
    </ListScreen>
  );
}
