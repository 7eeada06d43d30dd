import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { useRemoveMember, useSetMemberRole } from '../committees.hooks';

export function MemberSheet({ committeeId, member, onClose }) {
  const { t } = useTranslation();
  const setRole = useSetMemberRole(committeeId, member.id, onClose);
  const removeMember = useRemoveMember(committeeId, member.id, onClose);
  const otherRole = member.committeeRole === 'treasurer' ? 'member' : 'treasurer';

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('committees.removeMemberTitle', { name: member.displayName }),
      message: t('committees.removeMemberMessage'),
      confirmLabel: t('committees.removeMemberConfirm'),
      icon: 'person-remove',
      tone: 'danger',
    });
    if (isConfirmed) removeMember.mutate();
  }

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <AppText tone="muted">{t('committees.treasurerHint')}</AppText>
      <Button
        variant="secondary"
        icon="key-outline"
        label={t(`committees.assignRole.${otherRole}`)}
        isBusy={setRole.isPending}
        onPress={() => setRole.mutate(otherRole)}
      />
      <Button
        variant="danger"
        icon="person-remove-outline"
        label={t('committees.removeMember')}
        isBusy={removeMember.isPending}
        onPress={confirmRemoval}
      />
    </Sheet>
  );
}
