import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { storeItemSchema } from 'rifqa-core/Store';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { TextField } from '../../../components/forms/fields';
import { ImageField } from '../../../components/forms/fileFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import {
  useRemoveItemImage,
  useSaveStoreItem,
  useSetItemArchived,
  useStoreItemsWithArchived,
} from '../store.hooks';

function RemoveImageButton({ itemId }) {
  const { t } = useTranslation();
  const removeImage = useRemoveItemImage(itemId);

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('storeAdmin.removeImageTitle'),
      confirmLabel: t('storeAdmin.removeImage'),
      icon: 'image',
      tone: 'danger',
    });
    if (isConfirmed) removeImage.mutate();
  }

  return (
    <Button
      isCompact
      variant="plain"
      label={t('storeAdmin.removeImage')}
      isBusy={removeImage.isPending}
      onPress={confirmRemoval}
    />
  );
}

function ArchiveToggleButton({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending } = useSetItemArchived(item.id, !item.archived);
  const toggleArchived = () => mutate(undefined, { onSuccess: () => navigation.goBack() });

  async function confirmArchival() {
    const isConfirmed = await confirmAction({
      title: t('storeAdmin.archiveTitle', { name: item.name }),
      message: t('storeAdmin.archiveMessage'),
      confirmLabel: t('storeAdmin.archive'),
      icon: 'archive',
      tone: 'danger',
    });
    if (isConfirmed) toggleArchived();
  }

  const buttonProps = item.archived
    ? { variant: 'secondary', label: t('storeAdmin.restore'), onPress: toggleArchived }
    : { variant: 'danger', label: t('storeAdmin.archive'), onPress: confirmArchival };
  return <Button icon="archive-outline" isBusy={isPending} {...buttonProps} />;
}

function StoreItemForm({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveItem = useSaveStoreItem(item);
  // Kept from the first render: a refetch would otherwise replace the stock in an untouched form.
  const [defaultValues] = useState({
    name: item?.name ?? '',
    priceCoins: item?.priceCoins ?? '',
    stock: item?.stock ?? '',
    image: null,
  });
  const form = useSchemaForm({
    schema: storeItemSchema,
    defaultValues,
    async onSubmit(fields, { image }) {
      await saveItem.mutateAsync({ ...fields, image });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t(item ? 'storeAdmin.edit' : 'storeAdmin.add')}>
      <TextField form={form} name="name" label={t('storeAdmin.name')} />
      <View className="flex-row gap-3">
        <TextField
          form={form}
          name="priceCoins"
          kind="integer"
          label={t('storeAdmin.price')}
          className="flex-1"
        />
        <TextField
          form={form}
          name="stock"
          kind="integer"
          label={t('storeAdmin.stock')}
          className="flex-1"
        />
      </View>
      <ImageField
        form={form}
        name="image"
        label={t('storeAdmin.image')}
        hint={t('storeAdmin.imageHint')}
        currentUrl={item?.imageUrl}
      />
      {item?.imageUrl ? <RemoveImageButton itemId={item.id} /> : null}
      {item ? <ArchiveToggleButton item={item} /> : null}
    </FormScreen>
  );
}

export function StoreItemFormScreen({ route }) {
  const { t } = useTranslation();
  const itemsQuery = useStoreItemsWithArchived();
  return (
    <RecordLoader title={t('storeAdmin.edit')} query={itemsQuery} id={route.params?.itemId}>
      {(item) => <StoreItemForm item={item} />}
    </RecordLoader>
  );
}
