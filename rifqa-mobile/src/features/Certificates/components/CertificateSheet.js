import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { useWithdrawCertificate } from '../certificates.hooks';
import { CertificateActions } from './CertificateActions';
import { CertificatePreview } from './CertificatePreview';

export function CertificateSheet({ certificate, canWithdraw, onWithdrawn, onClose }) {
  const { t } = useTranslation();
  const withdrawCertificate = useWithdrawCertificate(certificate.id);

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t('certificates.withdrawOneTitle', { name: certificate.personName }),
      message: t('certificates.withdrawMessage'),
      confirmLabel: t('certificates.confirmWithdraw'),
      icon: 'trash',
      tone: 'danger',
    });
    if (isConfirmed) withdrawCertificate.mutate(undefined, { onSuccess: onWithdrawn });
  }

  return (
    <Sheet title={certificate.personName} onClose={onClose}>
      <CertificatePreview certificate={certificate} />
      <CertificateActions certificates={[certificate]} />
      {canWithdraw ? (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('certificates.withdrawOne')}
          isBusy={withdrawCertificate.isPending}
          onPress={confirmWithdrawal}
        />
      ) : null}
    </Sheet>
  );
}
