import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/forms/Button';
import { printDocument, shareDocumentAsPdf } from '../../../services/printDocument';
import { showErrorToast } from '../../../services/toast';
import { buildCertificateDocument } from '../certificateDocument';
import { useCertificateIssuer } from '../certificates.hooks';

function OutputButton({ certificates, outputDocument, ...buttonProps }) {
  const issuer = useCertificateIssuer();
  const output = useMutation({
    mutationFn: () => outputDocument(buildCertificateDocument(certificates, issuer)),
    onError: (error) => showErrorToast(error),
  });
  return (
    <Button
      isCompact
      className="shrink grow"
      isBusy={output.isPending}
      onPress={output.mutate}
      {...buttonProps}
    />
  );
}

/** Prints or shares `certificates` as one document. */
export function CertificateActions({ certificates }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      <OutputButton
        certificates={certificates}
        outputDocument={shareDocumentAsPdf}
        icon="share-outline"
        label={t('certificates.share')}
      />
      <OutputButton
        certificates={certificates}
        outputDocument={printDocument}
        variant="secondary"
        icon="print-outline"
        label={t(certificates.length > 1 ? 'certificates.printAll' : 'certificates.print')}
      />
    </View>
  );
}
