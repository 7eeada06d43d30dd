import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { ExcuseCard } from '../components/ExcuseCard';
import { useDecidedExcuses, useDecideExcuse } from '../excuses.hooks';

function CorrectionButton({ excuse }) {
  const { t } = useTranslation();
  const decideExcuse = useDecideExcuse(excuse.id);
  const status = excuse.status === 'approved' ? 'rejected' : 'approved';
  const label = t(`excuses.changeTo.${status}`);

  async function confirmCorrection() {
    const isConfirmed = await confirmAction({
      title: t('excuses.changeTitle'),
      message: t('excuses.changeMessage', { name: excuse.personName }),
      confirmLabel: label,
      icon: 'swap-horizontal',
    });
    if (isConfirmed) decideExcuse.mutate({ status, isCorrection: true });
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={label}
      isBusy={decideExcuse.isPending}
      onPress={confirmCorrection}
    />
  );
}

export function DecidedExcusesScreen() {
  const { t } = useTranslation();
  const isSeasonWritable = useIsSeasonWritable();
  const excusesQuery = useDecidedExcuses();
  return (
    <ListScreen
      title={t('excuses.decidedTitle')}
      query={excusesQuery}
      empty={
        <StateMessage
          icon="hand-left-outline"
          title={t('excuses.noDecidedTitle')}
          message={t('excuses.noDecidedMessage')}
        />
      }
      renderItem={(excuse) => (
        <ExcuseCard excuse={excuse}>
          {isSeasonWritable ? <CorrectionButton excuse={excuse} /> : null}
        </ExcuseCard>
      )}
    />
  );
}
