import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { useRevokeCard } from '../participants.hooks';

/** Revokes a card or suspends an admin, after asking. */
export function RevokeButton({ person }) {
  const { t } = useTranslation();
  const revokeCard = useRevokeCard(person.id);
  const subject = person.role === 'admin' ? 'admin' : 'card';
  const label = t(`participants.${subject}.revoke`);

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      icon: 'ban',
      tone: 'danger',
      title: t(`participants.${subject}.revokeTitle`, { name: person.displayName }),
      message: t(`participants.${subject}.revokeMessage`),
      confirmLabel: label,
    });
    if (isConfirmed) revokeCard.mutate();
  }

  return (
    <Button
      isCompact
      variant="danger"
      className="grow"
      icon="ban"
      label={label}
      isBusy={revokeCard.isPending}
      onPress={confirmRevocation}
    />
  );
}
