import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { IconButton } from '../../../components/forms/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Section } from '../../../components/layout/Section';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { PersonRow } from '../../Participants/components/PersonRow';
import { useCertificateBatch, useWithdrawCertificateBatch } from '../certificates.hooks';
import { CertificateActions } from '../components/CertificateActions';
import { CertificatePreview } from '../components/CertificatePreview';
import { CertificateSheet } from '../components/CertificateSheet';

function CertificateBatch({ batch, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditable = useIsSeasonWritable();
  const withdrawBatch = useWithdrawCertificateBatch(batch.id);
  const [openCertificate, setOpenCertificate] = useState(null);
  const certificates = batch.certificates.map((certificate) => ({ ...batch, ...certificate }));

  function closeWithdrawnCertificate() {
    setOpenCertificate(null);
    if (certificates.length === 1) navigation.goBack();
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('certificates.edit')}
      onPress={() => navigation.navigate('CertificateForm', { batchId: batch.id })}
    />
  );
  const withdrawButton = (
    <DeleteButton
      label={t('certificates.withdrawAll')}
      title={t('certificates.withdrawAllTitle')}
      message={t('certificates.withdrawMessage')}
      confirmLabel={t('certificates.confirmWithdraw')}
      mutation={withdrawBatch}
    />
  );

  return (
    <>
      <ListScreen
        title={batch.title}
        subtitle={t('certificates.count', { count: certificates.length })}
        actions={isEditable ? editButton : null}
        footer={<CertificateActions certificates={certificates} />}
        query={query}
        items={certificates}
        renderItem={(certificate) => (
          <PersonRow
            person={{ displayName: certificate.personName, avatar: certificate.personAvatar }}
            onPress={() => setOpenCertificate(certificate)}
          />
        )}
      >
        <CertificatePreview certificate={certificates[0]} />
        <Section title={t('certificates.recipients')} action={isEditable ? withdrawButton : null} />
      </ListScreen>
      {openCertificate ? (
        <CertificateSheet
          certificate={openCertificate}
          canWithdraw={isEditable}
          onWithdrawn={closeWithdrawnCertificate}
          onClose={() => setOpenCertificate(null)}
        />
      ) : null}
    </>
  );
}

export function CertificateBatchScreen({ route }) {
  const { t } = useTranslation();
  const batchQuery = useCertificateBatch(route.params.batchId);
  return (
    <RecordLoader title={t('certificates.title')} query={batchQuery} id={route.params.batchId}>
      {(batch) => <CertificateBatch batch={batch} query={batchQuery} />}
    </RecordLoader>
  );
}
