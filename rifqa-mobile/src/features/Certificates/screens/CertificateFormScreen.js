import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeLine } from 'rifqa-core';
import {
  CERTIFICATE_TEMPLATE_NAMES,
  certificateBatchSchema,
  certificateContentSchema,
} from 'rifqa-core/Certificates';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { useCertificateBatch, useSaveCertificateBatch } from '../certificates.hooks';
import { listWordingPresets } from '../certificateText';
import { CertificatePreview } from '../components/CertificatePreview';
import { RecipientFields } from '../components/RecipientFields';
import { TemplateField } from '../components/TemplateField';
import { WordingFields } from '../components/WordingFields';

function getNewBatchValues(language) {
  const [{ title, bodyMd }] = listWordingPresets(language);
  return {
    template: CERTIFICATE_TEMPLATE_NAMES[0],
    language,
    title,
    bodyMd,
    signatory: '',
    personIds: [],
    teamIds: [],
    includesAllStudents: false,
  };
}

function getSavedBatchValues({ template, language, title, bodyMd, signatory }) {
  return { template, language, title, bodyMd, signatory: signatory ?? '' };
}

function CertificateForm({ batch }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const saveBatch = useSaveCertificateBatch(batch?.id);
  const [publishedAt] = useState(() => batch?.publishedAt ?? Date.now());
  const form = useSchemaForm({
    schema: batch ? certificateContentSchema : certificateBatchSchema,
    defaultValues: batch ? getSavedBatchValues(batch) : getNewBatchValues(i18n.language),
    async onSubmit(body) {
      const savedBatch = await saveBatch.mutateAsync(body);
      if (batch) navigation.goBack();
      else navigation.replace('CertificateBatch', { batchId: savedBatch.id });
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const sample = {
    ...values,
    bodyMd: normalizeLine(values.bodyMd),
    personName: t('certificates.sampleName', { lng: values.language }),
    publishedAt,
  };

  return (
    <FormScreen
      form={form}
      title={t(batch ? 'certificates.edit' : 'certificates.add')}
      submitLabel={t(batch ? 'common.save' : 'certificates.issue')}
    >
      <CertificatePreview certificate={sample} />
      <TemplateField form={form} />
      {batch ? null : <RecipientFields form={form} />}
      <WordingFields form={form} />
    </FormScreen>
  );
}

export function CertificateFormScreen({ route }) {
  const { t } = useTranslation();
  const batchId = route.params?.batchId;
  const batchQuery = useCertificateBatch(batchId);
  return (
    <RecordLoader title={t('certificates.edit')} query={batchQuery} id={batchId}>
      {(batch) => <CertificateForm batch={batch} />}
    </RecordLoader>
  );
}
