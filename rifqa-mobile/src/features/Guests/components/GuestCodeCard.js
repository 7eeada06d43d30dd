import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, Share, View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { CodeText } from '../../../components/display/CodeText';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { usePerson } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { useServices } from '../../../services/servicesContext';
import { showToast } from '../../../services/toast';

/** An active guest's code, with an invitation text to pass on through any messaging app. */
export function GuestCodeCard({ guest }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { associationName } = usePerson();
  const { apiClient } = useServices();
  const time = formatDateTime(guest.expiresAt);
  const message = t('guests.invitationText', {
    associationName,
    time,
    code: guest.code,
    url: apiClient.baseUrl,
  });

  async function copyInvitation() {
    await Clipboard.setStringAsync(message);
    showToast(t('guests.copied'));
  }

  return (
    <Card className="gap-3">
      <View className="rounded-field border border-dashed border-primary/40 bg-primary-soft px-2 py-5">
        <CodeText
          code={guest.code}
          variant="display"
          maxFontSizeMultiplier={1}
          tone="primary"
          align="center"
        />
        <AppText variant="label" align="center">
          {t('guests.validUntil', { time })}
        </AppText>
      </View>
      <AppText variant="caption" tone="muted" align="center">
        {t('guests.howToUse')}
      </AppText>
      {Platform.OS === 'web' ? (
        <Button icon="copy-outline" label={t('guests.copy')} onPress={copyInvitation} />
      ) : (
        <Button
          icon="share-outline"
          label={t('guests.share')}
          onPress={() => Share.share({ message })}
        />
      )}
    </Card>
  );
}
