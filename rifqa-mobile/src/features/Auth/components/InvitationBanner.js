import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { usePermission } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { useCopyInvitationLink, useDeliveryChannels, useResendInvitation } from '../auth.hooks';

/** Offers to pass the invitation on again, while `person` (`{ id, invitedAt }`) has not accepted. */
export function InvitationBanner({ person }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const canInvite = usePermission('managePeople');
  const canMail = useDeliveryChannels().includes('mail');
  const resend = useResendInvitation(person.id);
  const copyLink = useCopyInvitationLink(person.id);
  if (!person.invitedAt || !canInvite) return null;

  return (
    <Banner
      icon="mail-unread"
      title={t('auth.invitation.pending')}
      message={t('auth.invitation.pendingMessage', { time: formatDateTime(person.invitedAt) })}
    >
      {canMail ? (
        <Button
          isCompact
          icon="send"
          label={t('auth.invitation.resend')}
          isBusy={resend.isPending}
          onPress={resend.mutate}
        />
      ) : null}
      <Button
        isCompact
        variant="secondary"
        icon="copy-outline"
        label={t('auth.invitation.copyLink')}
        isBusy={copyLink.isPending}
        onPress={copyLink.mutate}
      />
      {copyLink.data ? (
        <AppText selectable variant="caption">
          {copyLink.data.url}
        </AppText>
      ) : null}
    </Banner>
  );
}
