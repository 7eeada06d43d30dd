import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { IconButton } from '../../../components/forms/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { ExcuseCard } from '../components/ExcuseCard';
import { useOwnExcuses, useWithdrawExcuse } from '../excuses.hooks';

function WithdrawButton({ excuse }) {
  const { t } = useTranslation();
  const withdrawExcuse = useWithdrawExcuse(excuse.id);

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t('excuses.withdrawTitle'),
      message: t('excuses.withdrawMessage', { title: excuse.activityTitle }),
      confirmLabel: t('excuses.withdraw'),
      icon: 'arrow-undo',
      tone: 'danger',
    });
    if (isConfirmed) withdrawExcuse.mutate();
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={t('excuses.withdraw')}
      isBusy={withdrawExcuse.isPending}
      onPress={confirmWithdrawal}
    />
  );
}

export function ExcusesScreen({ navigation }) {
  const { t } = useTranslation();
  const isSeasonWritable = useIsSeasonWritable();
  const excusesQuery = useOwnExcuses();
  const addAction = {
    icon: 'add',
    label: t('excuses.add'),
    onPress: () => navigation.navigate('ExcuseForm'),
  };

  return (
    <ListScreen
      title={t('excuses.title')}
      actions={isSeasonWritable ? <IconButton isPrimary {...addAction} /> : null}
      query={excusesQuery}
      empty={
        <StateMessage
          icon="hand-left-outline"
          title={t('excuses.emptyTitle')}
          message={t('excuses.emptyMessage')}
          action={isSeasonWritable ? addAction : null}
        />
      }
      renderItem={(excuse) => (
        <ExcuseCard excuse={excuse}>
          {isSeasonWritable && excuse.status === 'pending' ? (
            <WithdrawButton excuse={excuse} />
          ) : null}
        </ExcuseCard>
      )}
    />
  );
}
