import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { associationChangesSchema } from 'rifqa-core/Site';
import { AppText } from '../../../components/display/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { TextField } from '../../../components/forms/fields';
import { ImageField } from '../../../components/forms/fileFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MarkdownField } from '../../../components/forms/MarkdownField';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Section } from '../../../components/layout/Section';
import { usePerson } from '../../../services/accountStore';
import { CONTACT_FIELDS } from '../contactFields';
import { useAssociation, useSaveAssociation } from '../site.hooks';

const TEXT_FIELD_NAMES = [
  'name',
  'licenceNumber',
  'profileMd',
  'englishName',
  'englishProfileMd',
  ...CONTACT_FIELDS.map((field) => field.name),
];

function SiteForm({ association }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveAssociation = useSaveAssociation();
  const textValues = Object.fromEntries(
    TEXT_FIELD_NAMES.map((name) => [name, association[name] ?? '']),
  );
  const form = useSchemaForm({
    schema: associationChangesSchema,
    defaultValues: { ...textValues, logo: null, removeLogo: false },
    // The typed values are sent, because a multipart form clears a field with '' and omits null.
    async onSubmit(_changes, values) {
      await saveAssociation.mutateAsync(values);
      navigation.goBack();
    },
  });
  const keptLogoUrl = useStore(form.store, ({ values }) =>
    values.logo || values.removeLogo ? null : association.logoUrl,
  );

  return (
    <FormScreen form={form} title={t('site.edit')}>
      <Banner icon="globe" message={t('site.publicWarning')} />
      <TextField form={form} name="name" label={t('site.name')} />
      <TextField form={form} name="licenceNumber" label={t('site.licenceNumber')} />
      <ImageField form={form} name="logo" label={t('site.logo')} currentUrl={keptLogoUrl} />
      {keptLogoUrl ? (
        <Button
          isCompact
          variant="plain"
          label={t('site.removeLogo')}
          onPress={() => form.setFieldValue('removeLogo', true)}
        />
      ) : null}
      <MarkdownField form={form} name="profileMd" label={t('site.profileMd')} />
      <Section title={t('site.contact')}>
        {CONTACT_FIELDS.map(({ name, kind }) => (
          <TextField key={name} form={form} name={name} kind={kind} label={t(`site.${name}`)} />
        ))}
      </Section>
      <Section title={t('site.english')}>
        <AppText variant="caption" tone="muted">
          {t('site.englishHint')}
        </AppText>
        <TextField form={form} name="englishName" label={t('site.englishName')} />
        <MarkdownField form={form} name="englishProfileMd" label={t('site.englishProfileMd')} />
      </Section>
    </FormScreen>
  );
}

export function SiteFormScreen() {
  const { t } = useTranslation();
  const associationQuery = useAssociation();
  const { associationId } = usePerson();
  return (
    <RecordLoader title={t('site.edit')} query={associationQuery} id={associationId}>
      {(association) => <SiteForm association={association} />}
    </RecordLoader>
  );
}
