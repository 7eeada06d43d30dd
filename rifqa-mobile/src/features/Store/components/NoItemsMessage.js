import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { useWritePermission } from '../../../services/seasonStatus';

/** What staff see when nothing is on sale. */
export function NoItemsMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageStore = useWritePermission('manageStore');
  const addAction = {
    icon: 'add',
    label: t('storeAdmin.add'),
    onPress: () => navigation.navigate('StoreItemForm'),
  };
  return (
    <StateMessage
      icon="pricetags-outline"
      title={t('storeAdmin.emptyTitle')}
      message={t('storeAdmin.emptyMessage')}
      action={canManageStore ? addAction : null}
    />
  );
}
