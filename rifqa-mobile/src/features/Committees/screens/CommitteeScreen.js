import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toHalalas } from 'rifqa-core/Finance';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { IconButton } from '../../../components/forms/IconButton';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { useWritePermission } from '../../../services/seasonStatus';
import { useCommittee, useDeleteCommittee } from '../committees.hooks';
import { CommitteeView } from '../components/CommitteeView';

function CommitteeActions({ committee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteCommittee = useDeleteCommittee(committee.id);
  const isUnspent = toHalalas(committee.spent) === 0 && committee.coinsSpent === 0;

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('committees.deleteTitle', { name: committee.name }),
      message: t('committees.deleteMessage'),
      confirmLabel: t('common.delete'),
      icon: 'trash',
      tone: 'danger',
    });
    if (isConfirmed) deleteCommittee.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      {isUnspent ? (
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('committees.delete')}
          onPress={confirmDeletion}
        />
      ) : null}
      <IconButton
        icon="create-outline"
        label={t('committees.edit')}
        onPress={() => navigation.navigate('CommitteeForm', { committeeId: committee.id })}
      />
    </>
  );
}

export function CommitteeScreen({ route }) {
  const { t } = useTranslation();
  const canManage = useWritePermission('manageTeams');
  const { committeeId } = route.params;
  const committeeQuery = useCommittee(committeeId);
  return (
    <RecordLoader title={t('committees.committee')} query={committeeQuery} id={committeeId}>
      {(committee) => (
        <CommitteeView
          committee={committee}
          actions={canManage ? <CommitteeActions committee={committee} /> : null}
        />
      )}
    </RecordLoader>
  );
}
