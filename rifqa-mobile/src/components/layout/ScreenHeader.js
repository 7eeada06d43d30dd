import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../display/AppText';
import { IconButton } from '../forms/IconButton';

export function ScreenHeader({ title, subtitle, actions, hasBackButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {hasBackButton ? (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      ) : null}
      <View className="flex-1">
        <AppText role="heading" variant={hasBackButton ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="flex-row gap-2">{actions}</View>
    </View>
  );
}
