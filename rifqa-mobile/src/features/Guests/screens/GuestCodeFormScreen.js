import { useTranslation } from 'react-i18next';
import { guestCodeSchema } from 'rifqa-core/Guests';
import { Banner } from '../../../components/feedback/Banner';
import { TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SuggestedTextField } from '../../../components/forms/SuggestedTextField';
import { useCreateGuestCode } from '../guests.hooks';

const SUGGESTED_HOURS = ['2', '4', '8', '24', '72'];

export function GuestCodeFormScreen({ navigation }) {
  const { t } = useTranslation();
  const createCode = useCreateGuestCode();
  const form = useSchemaForm({
    schema: guestCodeSchema,
    defaultValues: { hours: '4', displayName: '' },
    async onSubmit(body) {
      const guest = await createCode.mutateAsync(body);
      navigation.replace('GuestCode', { guestId: guest.id });
    },
  });

  return (
    <FormScreen form={form} title={t('guests.add')} submitLabel={t('guests.create')}>
      <Banner tone="primary" icon="eye" message={t('guests.scope')} />
      <SuggestedTextField
        form={form}
        name="hours"
        kind="decimal"
        label={t('guests.hours')}
        hint={t('guests.hoursHint')}
        suggestions={SUGGESTED_HOURS}
      />
      <TextField
        form={form}
        name="displayName"
        label={t('guests.name')}
        hint={t('guests.nameHint')}
      />
    </FormScreen>
  );
}
