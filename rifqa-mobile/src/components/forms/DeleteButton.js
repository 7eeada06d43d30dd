import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../feedback/ConfirmDialog';
import { Button } from './Button';

/** Asks `title` and `message`, runs `mutation`, and leaves the screen when it succeeds. */
export function DeleteButton({ label, title, message, confirmLabel, mutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function confirmDeletion() {
    const options = {
      title,
      message,
      confirmLabel: confirmLabel ?? t('common.delete'),
      icon: 'trash',
      tone: 'danger',
    };
    if (await confirmAction(options))
      mutation.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={label}
      isBusy={mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
