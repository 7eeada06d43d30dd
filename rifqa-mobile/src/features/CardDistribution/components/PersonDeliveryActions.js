import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../../components/display/Tag';
import { Button } from '../../../components/forms/Button';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useDeliveryChannels } from '../../Auth/auth.hooks';
import { usePrintCards, useSendCode } from '../cardDistribution.hooks';
import { DELIVERY_STATUS_TONES } from '../deliveryStatuses';

const BUTTON_PROPS = { isCompact: true, variant: 'secondary', className: 'min-w-[45%] grow' };

function SendButton({ person, channel }) {
  const { t } = useTranslation();
  const sendCode = useSendCode(person.id);
  return (
    <Button
      {...BUTTON_PROPS}
      icon={channel === 'mail' ? 'mail-outline' : 'chatbubble-outline'}
      label={t(`cardDistribution.${channel}.send`)}
      isBusy={sendCode.isPending}
      onPress={() => sendCode.mutate(channel)}
    />
  );
}

function PrintButton({ person, kind }) {
  const { t } = useTranslation();
  const printCards = usePrintCards();
  return (
    <Button
      {...BUTTON_PROPS}
      icon="print-outline"
      label={t(`cardDistribution.${kind}.printOne`)}
      isBusy={printCards.isPending}
      onPress={() => printCards.mutate({ kind, personIds: [person.id] })}
    />
  );
}

/** Sends one person's code to the addresses they have, or prints their card and slip. */
export function PersonDeliveryActions({ person }) {
  const { t } = useTranslation();
  const channels = useDeliveryChannels();
  const isPrintable = useIsSeasonWritable() && person.seasonId !== null;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {channels.includes('mail') && person.email ? (
          <SendButton person={person} channel="mail" />
        ) : null}
        {channels.includes('sms') && person.phone ? (
          <SendButton person={person} channel="sms" />
        ) : null}
        {isPrintable ? <PrintButton person={person} kind="cards" /> : null}
        {isPrintable ? <PrintButton person={person} kind="slips" /> : null}
      </View>
      {Object.entries(person.deliveryStatuses).map(([channel, status]) => (
        <Tag
          key={channel}
          tone={DELIVERY_STATUS_TONES[status]}
          label={`${t(`cardDistribution.${channel}.title`)}: ${t(`cardDistribution.statuses.${status}`)}`}
        />
      ))}
    </>
  );
}
