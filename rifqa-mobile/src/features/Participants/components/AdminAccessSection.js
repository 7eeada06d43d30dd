import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { Section } from '../../../components/layout/Section';
import { usePerson } from '../../../services/accountStore';
import { InvitationBanner } from '../../Auth/components/InvitationBanner';
import { useReinstateAdmin } from '../participants.hooks';
import { RevokeButton } from './RevokeButton';

export function AdminAccessSection({ person }) {
  const { t } = useTranslation();
  const isViewer = usePerson().id === person.id;
  const reinstateAdmin = useReinstateAdmin(person.id);
  return (
    <Section title={t('participants.admin.title')}>
      {person.cardStatus === 'active' ? (
        <>
          {person.invitedAt ? (
            <InvitationBanner person={person} />
          ) : (
            <Banner message={t('participants.roleHints.admin')} />
          )}
          {isViewer ? null : <RevokeButton person={person} />}
        </>
      ) : (
        <Banner tone="coin" icon="ban" message={t('participants.admin.suspendedMessage')}>
          <Button
            isCompact
            label={t('participants.admin.reinstate')}
            isBusy={reinstateAdmin.isPending}
            onPress={reinstateAdmin.mutate}
          />
        </Banner>
      )}
    </Section>
  );
}
