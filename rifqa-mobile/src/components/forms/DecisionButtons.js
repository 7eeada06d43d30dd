import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../services/connectivity';
import { Button } from './Button';

const DECISIONS = [
  { status: 'approved', labelKey: 'common.approve', icon: 'checkmark', variant: 'primary' },
  { status: 'rejected', labelKey: 'common.reject', icon: 'close', variant: 'danger' },
];

/** Approve and Reject. A press runs `mutation` with `{ status }`. */
export function DecisionButtons({ mutation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View className="flex-row gap-2">
      {DECISIONS.map(({ status, labelKey, icon, variant }) => (
        <Button
          key={status}
          isCompact
          className="flex-1"
          label={t(labelKey)}
          icon={icon}
          variant={variant}
          isBusy={mutation.isPending && mutation.variables.status === status}
          disabled={!isOnline || mutation.isPending || mutation.isSuccess}
          onPress={() => mutation.mutate({ status })}
        />
      ))}
    </View>
  );
}
