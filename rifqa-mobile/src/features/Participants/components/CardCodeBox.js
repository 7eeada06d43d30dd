import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { CodeText } from '../../../components/display/CodeText';

export function CardCodeBox({ cardCode }) {
  const { t } = useTranslation();
  return (
    <View className="rounded-field border border-dashed border-primary bg-primary-soft p-3">
      <AppText variant="label" tone="primary" align="center">
        {t('participants.card.code')}
      </AppText>
      <CodeText testID="card-code" code={cardCode} variant="title" align="center" />
      <AppText variant="caption" align="center">
        {t('participants.card.codeHint')}
      </AppText>
    </View>
  );
}
