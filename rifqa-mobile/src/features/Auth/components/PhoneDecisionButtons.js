import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/forms/Button';
import { useIsOnline } from '../../../services/connectivity';
import { useDecidePhoneApproval } from '../auth.hooks';

const DECISIONS = [
  { status: 'approved', labelKey: 'common.approve', icon: 'checkmark', variant: 'primary' },
  { status: 'rejected', labelKey: 'common.reject', icon: 'close', variant: 'danger' },
];

export function PhoneDecisionButtons({ approvalId }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const decide = useDecidePhoneApproval(approvalId);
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
          isBusy={decide.isPending && decide.variables === status}
          disabled={!isOnline || decide.isPending || decide.isSuccess}
          onPress={() => decide.mutate(status)}
        />
      ))}
    </View>
  );
}
