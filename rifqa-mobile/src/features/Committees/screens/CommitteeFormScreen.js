import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { committeeSchema } from 'rifqa-core/Committees';
import { TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { useCommittee, useSaveCommittee } from '../committees.hooks';

function CommitteeForm({ committee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveCommittee = useSaveCommittee(committee?.id);
  const form = useSchemaForm({
    schema: committeeSchema,
    defaultValues: {
      name: committee?.name ?? '',
      budgetMoney: committee?.budgetMoney ?? '',
      budgetCoins: String(committee?.budgetCoins ?? ''),
    },
    async onSubmit(body) {
      await saveCommittee.mutateAsync(body);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t(committee ? 'committees.edit' : 'committees.add')}>
      <TextField form={form} name="name" label={t('committees.name')} />
      <TextField
        form={form}
        name="budgetMoney"
        kind="decimal"
        label={t('committees.budgetMoney')}
      />
      <TextField
        form={form}
        name="budgetCoins"
        kind="integer"
        label={t('committees.budgetCoins')}
        hint={t('committees.budgetCoinsHint')}
      />
    </FormScreen>
  );
}

export function CommitteeFormScreen({ route }) {
  const { t } = useTranslation();
  const committeeId = route.params?.committeeId;
  const committeeQuery = useCommittee(committeeId);
  return (
    <RecordLoader title={t('committees.edit')} query={committeeQuery} id={committeeId}>
      {(committee) => <CommitteeForm committee={committee} />}
    </RecordLoader>
  );
}
