import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { violationTypeSchema } from 'rifqa-core/Violations';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import {
  useDeleteViolationType,
  useSaveViolationType,
  useViolationTypes,
} from '../violations.hooks';

function ViolationTypeForm({ type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveType = useSaveViolationType(type?.id);
  const deleteType = useDeleteViolationType(type?.id);
  const form = useSchemaForm({
    schema: violationTypeSchema,
    defaultValues: { name: type?.name ?? '', fineCoins: type?.fineCoins ?? '' },
    async onSubmit(body) {
      await saveType.mutateAsync(body);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t(type ? 'violationTypes.edit' : 'violationTypes.add')}>
      <TextField form={form} name="name" label={t('violationTypes.name')} />
      <TextField
        form={form}
        name="fineCoins"
        kind="integer"
        label={t('violationTypes.fine')}
        hint={t('violations.fineHint')}
      />
      {type ? (
        <DeleteButton
          label={t('violationTypes.delete')}
          title={t('violationTypes.deleteTitle', { name: type.name })}
          message={t('violationTypes.deleteMessage')}
          mutation={deleteType}
        />
      ) : null}
    </FormScreen>
  );
}

export function ViolationTypeFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      title={t('violationTypes.edit')}
      query={useViolationTypes()}
      id={route.params?.violationTypeId}
    >
      {(type) => <ViolationTypeForm type={type} />}
    </RecordLoader>
  );
}
