import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { ItemRow } from '../components/ItemRow';
import { NoItemsMessage } from '../components/NoItemsMessage';
import { useStoreItemsWithArchived } from '../store.hooks';

const TAB_NAMES = ['onSale', 'archived'];

export function StoreAdminScreen({ navigation }) {
  const { t } = useTranslation();
  const isSeasonWritable = useIsSeasonWritable();
  const itemsQuery = useStoreItemsWithArchived();
  const [tabName, setTabName] = useState('onSale');
  const isArchiveTab = tabName === 'archived';
  const openForm = (itemId) => navigation.navigate('StoreItemForm', { itemId });

  return (
    <ListScreen
      title={t('storeAdmin.title')}
      actions={
        isSeasonWritable ? (
          <IconButton isPrimary icon="add" label={t('storeAdmin.add')} onPress={openForm} />
        ) : null
      }
      query={itemsQuery}
      items={itemsQuery.data?.items.filter((item) => item.archived === isArchiveTab)}
      empty={
        isArchiveTab ? (
          <StateMessage
            icon="archive-outline"
            title={t('storeAdmin.archiveEmptyTitle')}
            message={t('storeAdmin.archiveEmptyMessage')}
          />
        ) : (
          <NoItemsMessage />
        )
      }
      renderItem={(item) => (
        <ItemRow item={item} onPress={isSeasonWritable ? () => openForm(item.id) : null} />
      )}
    >
      <SegmentedTabs
        options={TAB_NAMES.map((value) => ({ value, label: t(`storeAdmin.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
    </ListScreen>
  );
}
