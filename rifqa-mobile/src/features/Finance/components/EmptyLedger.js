import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';

export function EmptyLedger() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="cash-outline"
      title={t('finance.emptyTitle')}
      message={t('finance.emptyMessage')}
      action={{
        icon: 'add',
        label: t('finance.add'),
        onPress: () => navigation.navigate('LedgerEntryForm'),
      }}
    />
  );
}
