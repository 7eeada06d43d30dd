import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/forms/Button';
import { useIsOnline } from '../../../services/connectivity';
import { useDecideExcuse } from '../excuses.hooks';
import { ExcuseCard } from './ExcuseCard';

/** A decision takes one tap, because it can be corrected from the decided list. */
export function PendingExcuseCard({ excuse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const decideExcuse = useDecideExcuse(excuse.id);
  const getButtonProps = (status) => ({
    isCompact: true,
    className: 'flex-1',
    isBusy: decideExcuse.isPending && decideExcuse.variables.status === status,
    disabled: !isOnline || decideExcuse.isPending || decideExcuse.isSuccess,
    onPress: () => decideExcuse.mutate({ status }),
  });

  return (
    <ExcuseCard excuse={excuse}>
      <View className="flex-row gap-2">
        <Button icon="checkmark" label={t('common.approve')} {...getButtonProps('approved')} />
        <Button
          variant="danger"
          icon="close"
          label={t('common.reject')}
          {...getButtonProps('rejected')}
        />
      </View>
    </ExcuseCard>
  );
}
