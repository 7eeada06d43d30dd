import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getApprovalNumber } from 'rifqa-core/Auth';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../services/formatters';
import { PhoneDecisionButtons } from './PhoneDecisionButtons';

export function PhoneApprovalRow({ approval }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <AvatarPortrait avatar={approval.avatar} />
        <View className="flex-1">
          <AppText variant="strong">{approval.displayName}</AppText>
          <AppText variant="caption" tone="muted">
            {`${t(`roles.${approval.role}`)} · ${formatDateTime(approval.createdAt)}`}
          </AppText>
        </View>
      </View>
      <AppText variant="caption">
        {t('auth.phone.staffPrompt', { number: getApprovalNumber(approval.id) })}
      </AppText>
      <PhoneDecisionButtons approvalId={approval.id} />
    </Card>
  );
}
