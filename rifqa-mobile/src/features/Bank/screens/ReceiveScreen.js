import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { CodeText } from '../../../components/display/CodeText';
import { QrCode } from '../../../components/display/QrCode';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { usePerson } from '../../../services/accountStore';
import { showToast } from '../../../services/toast';

export function ReceiveScreen() {
  const { t } = useTranslation();
  const { avatar, displayName, cardNumber } = usePerson();

  async function copyCardNumber() {
    if (await setStringAsync(cardNumber)) showToast(t('bank.receive.copied'));
  }

  return (
    <Screen title={t('bank.receive.title')}>
      <Card className="gap-3">
        <View className="items-center gap-1">
          <AvatarPortrait avatar={avatar} size={64} />
          <AppText variant="heading" align="center">
            {displayName}
          </AppText>
        </View>
        <QrCode value={cardNumber} size={184} label={t('bank.receive.qrLabel')} />
        <View>
          <AppText variant="caption" tone="muted" align="center">
            {t('bank.receive.cardNumber')}
          </AppText>
          <CodeText code={cardNumber} variant="title" align="center" />
        </View>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('bank.receive.copy')}
          onPress={copyCardNumber}
        />
      </Card>
      <Banner
        icon="shield-checkmark"
        title={t('bank.receive.safetyTitle')}
        message={t('bank.receive.safetyMessage')}
      />
    </Screen>
  );
}
