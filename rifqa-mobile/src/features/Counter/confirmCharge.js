import { View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { confirmAction } from '../../components/feedback/ConfirmDialog';
import { i18n } from '../../services/i18n';
import { PersonRow } from '../Participants/components/PersonRow';

/**
 * Shows who is about to be charged for `description`, and resolves to true on confirmation.
 * Without a live QR token (`isLive`), it asks the supervisor to verify the student's identity.
 */
export function confirmCharge({ student, isLive, description, confirmLabel }) {
  const name = student.displayName;
  const prompt = isLive
    ? { icon: 'storefront', title: i18n.t('counter.confirmLiveTitle', { name }) }
    : {
        icon: 'person',
        tone: 'coin',
        title: i18n.t('counter.confirmIdentityTitle', { name }),
        message: i18n.t('counter.confirmIdentityMessage'),
      };
  return confirmAction({
    ...prompt,
    confirmLabel,
    content: (
      <View className="gap-3">
        <PersonRow person={student} />
        <AppText variant="strong" align="center">
          {description}
        </AppText>
      </View>
    ),
  });
}
