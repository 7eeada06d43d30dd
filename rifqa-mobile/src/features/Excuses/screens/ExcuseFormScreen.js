import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from 'rifqa-core';
import { excuseSchema, listExcusableActivities } from 'rifqa-core/Excuses';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { BoundField } from '../../../components/forms/BoundField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SuggestedTextField } from '../../../components/forms/SuggestedTextField';
import { useNow } from '../../../services/time.hooks';
import { useSchedule } from '../../Schedule/schedule.hooks';
import { ActivityChoice } from '../components/ActivityChoice';
import { useOwnExcuses, useSubmitExcuse } from '../excuses.hooks';

const SUGGESTED_REASONS = ['illness', 'appointment', 'travel', 'exam'];

function ExcuseFields({ form, activities }) {
  const { t } = useTranslation();
  // A link from the schedule can name an activity that is not among the choices.
  const getActivityHint = (activityId) =>
    activityId && !activities.some(({ id }) => id === activityId) ? t('excuses.unavailable') : null;

  if (activities.length === 0) {
    return (
      <StateMessage
        icon="calendar-outline"
        title={t('excuses.noActivitiesTitle')}
        message={t('excuses.noActivitiesMessage')}
      />
    );
  }
  return (
    <>
      <BoundField
        form={form}
        name="activityId"
        label={t('excuses.activity')}
        hint={getActivityHint}
      >
        {({ value, onChange }) => (
          <ActivityChoice
            label={t('excuses.activity')}
            activities={activities}
            value={value}
            onChange={onChange}
          />
        )}
      </BoundField>
      <SuggestedTextField
        form={form}
        name="reason"
        kind="multiline"
        label={t('excuses.reason')}
        suggestions={SUGGESTED_REASONS.map((reason) => t(`excuses.reasons.${reason}`))}
      />
    </>
  );
}

export function ExcuseFormScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scheduleQuery = useSchedule();
  const excuses = useOwnExcuses().data?.items ?? [];
  const submitExcuse = useSubmitExcuse();
  const now = useNow(MINUTE_MS);
  const activities = listExcusableActivities(scheduleQuery.data?.items ?? [], excuses, now);
  const form = useSchemaForm({
    schema: excuseSchema,
    defaultValues: { activityId: route.params?.activityId ?? '', reason: '' },
    async onSubmit(body) {
      await submitExcuse.mutateAsync(body);
      navigation.popTo('Excuses');
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('excuses.add')}
      submitLabel={t('excuses.submit')}
      isSubmitDisabled={activities.length === 0}
    >
      <QueryView query={scheduleQuery}>
        {() => <ExcuseFields form={form} activities={activities} />}
      </QueryView>
    </FormScreen>
  );
}
