import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { complianceItemSchema } from 'rifqa-core/Compliance';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { DayField, SwitchField, TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SuggestedTextField } from '../../../components/forms/SuggestedTextField';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import {
  useComplianceItems,
  useDeleteComplianceItem,
  useSaveComplianceItem,
} from '../compliance.hooks';

const SUGGESTION_KEYS = ['licence', 'statements', 'assembly', 'insurance', 'safety'];

function ComplianceForm({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveItem = useSaveComplianceItem(item?.id);
  const deleteItem = useDeleteComplianceItem(item?.id);
  const form = useSchemaForm({
    schema: complianceItemSchema,
    defaultValues: {
      title: item?.title ?? '',
      dueDate: item?.dueDate ?? '',
      done: item?.done ?? false,
    },
    async onSubmit(body) {
      await saveItem.mutateAsync(body);
      navigation.goBack();
    },
  });
  const titleProps = { form, name: 'title', label: t('compliance.requirement') };

  return (
    <FormScreen form={form} title={t(item ? 'compliance.edit' : 'compliance.add')}>
      {item ? (
        <TextField {...titleProps} />
      ) : (
        <SuggestedTextField
          {...titleProps}
          suggestions={SUGGESTION_KEYS.map((key) => t(`compliance.suggestions.${key}`))}
        />
      )}
      <DayField form={form} name="dueDate" label={t('compliance.dueDate')} />
      <SwitchField form={form} name="done" label={t('compliance.isDone')} />
      {item ? (
        <DeleteButton
          label={t('compliance.delete')}
          title={t('compliance.deleteTitle', { title: item.title })}
          mutation={deleteItem}
        />
      ) : null}
    </FormScreen>
  );
}

export function ComplianceFormScreen({ route }) {
  const { t } = useTranslation();
  const itemsQuery = useComplianceItems();
  return (
    <RecordLoader title={t('compliance.edit')} query={itemsQuery} id={route.params?.itemId}>
      {(item) => <ComplianceForm item={item} />}
    </RecordLoader>
  );
}
