import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from 'rifqa-core';
import { getGuestCodeStatus } from 'rifqa-core/Guests';
import { IconBadge } from '../../../components/display/IconBadge';
import { Tag } from '../../../components/display/Tag';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useNow } from '../../../services/time.hooks';
import { useGuestCodes } from '../guests.hooks';

const STATUS_TONES = { active: 'success', expired: 'muted', revoked: 'danger' };

function GuestRow({ guest, now, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const status = getGuestCodeStatus(guest, now);
  const isActive = status === 'active';
  return (
    <ListRow
      title={guest.displayName}
      subtitle={t(isActive ? 'guests.validUntil' : 'guests.endedAt', {
        time: formatDateTime(guest.expiresAt),
      })}
      leading={<IconBadge icon="ticket" tone={isActive ? 'primary' : 'muted'} />}
      trailing={<Tag tone={STATUS_TONES[status]} label={t(`guests.statuses.${status}`)} />}
      onPress={onPress}
    />
  );
}

export function GuestCodesScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const guestsQuery = useGuestCodes();
  const isSeasonWritable = useIsSeasonWritable();
  const addAction = {
    icon: 'add',
    label: t('guests.add'),
    onPress: () => navigation.navigate('GuestCodeForm'),
  };

  return (
    <ListScreen
      title={t('guests.title')}
      actions={isSeasonWritable ? <IconButton isPrimary {...addAction} /> : null}
      query={guestsQuery}
      empty={
        <StateMessage
          icon="ticket-outline"
          title={t('guests.emptyTitle')}
          message={t('guests.scope')}
          action={isSeasonWritable ? addAction : null}
        />
      }
      renderItem={(guest) => (
        <GuestRow
          guest={guest}
          now={now}
          onPress={() => navigation.navigate('GuestCode', { guestId: guest.id })}
        />
      )}
    />
  );
}
