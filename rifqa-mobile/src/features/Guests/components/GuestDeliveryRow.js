import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { guestDeliverySchema } from 'rifqa-core/Guests';
import { IconBadge } from '../../../components/display/IconBadge';
import { Tag } from '../../../components/display/Tag';
import { ChoiceField, TextField } from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/layout/Sheet';
import { isolateLtr } from '../../../services/formatters';
import { LANGUAGE_OPTIONS } from '../../../services/i18n';
import { DELIVERY_STATUS_TONES } from '../../CardDistribution/deliveryStatuses';
import { useSendGuestCode } from '../guests.hooks';

const CHANNELS = {
  mail: { fieldName: 'email', icon: 'mail' },
  sms: { fieldName: 'phone', icon: 'chatbubble-ellipses' },
};

function DeliverySheet({ guest, channel, onClose }) {
  const { t, i18n } = useTranslation();
  const { fieldName } = CHANNELS[channel];
  const sendCode = useSendGuestCode(guest.id);
  const form = useSchemaForm({
    schema: guestDeliverySchema,
    defaultValues: { channel, language: i18n.language, [fieldName]: guest[fieldName] ?? '' },
    async onSubmit(body) {
      await sendCode.mutateAsync(body);
      onClose();
    },
  });

  return (
    <Sheet title={t(`guests.sendBy.${channel}`)} onClose={onClose}>
      <TextField form={form} name={fieldName} kind={fieldName} label={t(`guests.${fieldName}`)} />
      <ChoiceField
        form={form}
        name="language"
        label={t('guests.messageLanguage')}
        options={LANGUAGE_OPTIONS}
      />
      <SubmitButton form={form} icon="send" label={t('guests.send')} />
    </Sheet>
  );
}

/** Sends the guest's code through `channel`, and shows the status of the last delivery. */
export function GuestDeliveryRow({ guest, channel }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { fieldName, icon } = CHANNELS[channel];
  const status = guest.deliveryStatuses[channel];
  return (
    <>
      <ListRow
        title={t(`guests.sendBy.${channel}`)}
        subtitle={guest[fieldName] ? isolateLtr(guest[fieldName]) : null}
        leading={<IconBadge icon={icon} />}
        trailing={
          status ? (
            <Tag
              tone={DELIVERY_STATUS_TONES[status]}
              label={t(`guests.deliveryStatuses.${status}`)}
            />
          ) : null
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <DeliverySheet guest={guest} channel={channel} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </>
  );
}
