import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getApprovalNumber } from 'rifqa-core/Auth';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { usePerson } from '../../../services/accountStore';

/** Shows a held phone the request number that its approver sees. */
export function HeldPhoneBar() {
  const { t } = useTranslation();
  const { isHeld, sessionId } = usePerson();
  if (!isHeld) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-coin-soft px-5 py-2"
    >
      <Icon name="hourglass" tone="coin" size={16} />
      <AppText variant="label" tone="coin" className="shrink">
        {t('auth.phone.held', { number: getApprovalNumber(sessionId) })}
      </AppText>
    </View>
  );
}
