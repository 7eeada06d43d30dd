import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Tag } from '../../../components/display/Tag';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { useSendCodes } from '../cardDistribution.hooks';

const COUNT_TONES = { queued: 'info', failed: 'danger', withoutAddress: 'muted' };

function chooseAction({ sent, queued, failed, unsent }) {
  if (unsent > 0 || queued > 0) return 'send';
  if (failed > 0) return 'retry';
  return sent > 0 ? 'resend' : 'send';
}

export function DeliveryProgress({ audience, channel, counts }) {
  const { t } = useTranslation();
  const sendCodes = useSendCodes(audience);
  const reachableCount = counts.total - counts.withoutAddress;
  const progressLabel = t('cardDistribution.progress', {
    sent: counts.sent,
    total: reachableCount,
  });
  const action = chooseAction(counts);
  const actionLabel = t(`cardDistribution.actions.${action}`);

  async function confirmSending() {
    const includesSent = action === 'resend';
    const isConfirmed = await confirmAction({
      icon: 'send',
      title: t('cardDistribution.sendTitle', {
        count: includesSent ? counts.sent : counts.unsent + counts.failed,
      }),
      message: t(`cardDistribution.${channel}.sendMessage`),
      confirmLabel: actionLabel,
    });
    if (isConfirmed) sendCodes.mutate({ channel, includesSent });
  }

  return (
    <Card className="gap-3">
      <AppText variant="strong" aria-live="polite">
        {progressLabel}
      </AppText>
      <ProgressBar label={progressLabel} value={counts.sent} max={reachableCount} />
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(COUNT_TONES)
          .filter(([name]) => counts[name] > 0)
          .map(([name, tone]) => (
            <Tag
              key={name}
              tone={tone}
              label={t(`cardDistribution.counts.${name}`, {
                total: counts[name],
                context: channel,
              })}
            />
          ))}
      </View>
      <Button
        isCompact
        icon="send-outline"
        label={actionLabel}
        disabled={reachableCount === 0}
        isBusy={sendCodes.isPending || (counts.queued > 0 && counts.unsent === 0)}
        onPress={confirmSending}
      />
    </Card>
  );
}
