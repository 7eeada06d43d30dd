import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FOLLOW_UP_STATUSES, followUpSchema } from 'rifqa-core/FollowUp';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { ChoiceField, TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SuggestedTextField } from '../../../components/forms/SuggestedTextField';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { PersonRow } from '../../Participants/components/PersonRow';
import {
  useDeleteFollowUp,
  useFollowUp,
  useSaveFollowUp,
  useStudentProfile,
} from '../followUp.hooks';

function FollowUpForm({ studentId, followUp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: student } = useStudentProfile(studentId);
  const saveFollowUp = useSaveFollowUp(followUp?.id);
  const deleteFollowUp = useDeleteFollowUp(followUp?.id);
  const form = useSchemaForm({
    schema: followUpSchema,
    defaultValues: {
      studentId,
      category: followUp?.category ?? '',
      note: followUp?.note ?? '',
      status: followUp?.status ?? 'open',
    },
    async onSubmit(body) {
      await saveFollowUp.mutateAsync(body);
      navigation.goBack();
    },
  });
  const statusOptions = FOLLOW_UP_STATUSES.map((value) => ({
    value,
    label: t(`followUp.status.${value}`),
  }));

  return (
    <FormScreen form={form} title={t(followUp ? 'followUp.edit' : 'followUp.add')}>
      {student ? <PersonRow person={student} /> : null}
      <SuggestedTextField
        form={form}
        name="category"
        label={t('followUp.category')}
        suggestions={Object.values(t('followUp.categories', { returnObjects: true }))}
      />
      <TextField
        form={form}
        name="note"
        kind="multiline"
        label={t('followUp.note')}
        hint={t('followUp.noteHint')}
      />
      <ChoiceField
        form={form}
        name="status"
        label={t('followUp.statusLabel')}
        options={statusOptions}
      />
      {followUp ? (
        <DeleteButton
          label={t('followUp.delete')}
          title={t('followUp.deleteTitle')}
          message={t('followUp.deleteMessage')}
          mutation={deleteFollowUp}
        />
      ) : null}
    </FormScreen>
  );
}

export function FollowUpFormScreen({ route }) {
  const { t } = useTranslation();
  const { personId, followUpId } = route.params;
  return (
    <RecordLoader title={t('followUp.edit')} query={useFollowUp(followUpId)} id={followUpId}>
      {(followUp) => <FollowUpForm studentId={personId} followUp={followUp} />}
    </RecordLoader>
  );
}
