import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getApprovalNumber } from 'rifqa-core/Auth';
import { Banner } from '../../../components/feedback/Banner';
import { CONTENT_CLASSES } from '../../../components/layout/ScreenFrame';
import { usePerson } from '../../../services/accountStore';
import { useIsOnline } from '../../../services/connectivity';
import { PhoneDecisionButtons } from './PhoneDecisionButtons';

/** Asks the card's holder about the newest held phone that uses their card. */
export function PhoneRequestBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [approval] = usePerson().phoneApprovals;
  if (!approval || !isOnline) return null;
  return (
    <View aria-live="polite" className={`${CONTENT_CLASSES} pt-3`}>
      <Banner
        tone="coin"
        icon="phone-portrait"
        title={t('auth.phone.ownerTitle')}
        message={t('auth.phone.ownerPrompt', { number: getApprovalNumber(approval.id) })}
      >
        <PhoneDecisionButtons key={approval.id} approvalId={approval.id} />
      </Banner>
    </View>
  );
}
