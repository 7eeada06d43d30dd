import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/forms/Button';

export function RosterShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        isCompact
        variant="secondary"
        className="grow"
        icon="cloud-upload-outline"
        label={t('rosterImport.title')}
        onPress={() => navigation.navigate('RosterImport')}
      />
      <Button
        isCompact
        variant="secondary"
        className="grow"
        icon="print-outline"
        label={t('cardDistribution.title')}
        onPress={() => navigation.navigate('PrintedCards')}
      />
    </View>
  );
}
