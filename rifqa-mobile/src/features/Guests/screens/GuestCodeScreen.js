import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { Screen } from '../../../components/layout/Screen';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useDeliveryChannels } from '../../Auth/auth.hooks';
import { GuestCodeCard } from '../components/GuestCodeCard';
import { GuestDeliveryRow } from '../components/GuestDeliveryRow';
import { useGuestCode, useRevokeGuestCode } from '../guests.hooks';

function ActiveGuestCode({ guest }) {
  const { t } = useTranslation();
  const channels = useDeliveryChannels();
  const revokeCode = useRevokeGuestCode(guest.id);
  return (
    <>
      <GuestCodeCard guest={guest} />
      {channels.map((channel) => (
        <GuestDeliveryRow key={channel} guest={guest} channel={channel} />
      ))}
      <DeleteButton
        label={t('guests.revoke')}
        title={t('guests.revokeTitle')}
        message={t('guests.revokeMessage')}
        confirmLabel={t('guests.revoke')}
        mutation={revokeCode}
      />
    </>
  );
}

export function GuestCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const guestQuery = useGuestCode(route.params.guestId);
  const isSeasonWritable = useIsSeasonWritable();
  const addAction = {
    icon: 'add',
    label: t('guests.add'),
    onPress: () => navigation.replace('GuestCodeForm'),
  };
  return (
    <Screen title={t('guests.code')} subtitle={guestQuery.data?.displayName}>
      <QueryView query={guestQuery}>
        {(guest) =>
          guest.code ? (
            <ActiveGuestCode guest={guest} />
          ) : (
            <StateMessage
              icon="hourglass-outline"
              tone="muted"
              title={t('refusals.GUEST_CODE_ENDED')}
              message={t('guests.endedAt', { time: formatDateTime(guest.expiresAt) })}
              action={isSeasonWritable ? addAction : null}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
