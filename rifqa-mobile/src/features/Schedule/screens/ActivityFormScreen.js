import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ACTIVITY_TYPES,
  createActivityFormSchema,
  createBlankActivityValues,
  toActivityValues,
} from 'rifqa-core/Schedule';
import { Banner } from '../../../components/feedback/Banner';
import { ChoiceField, TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Card } from '../../../components/layout/Card';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { SeasonLoader } from '../../Seasons/components/SeasonLoader';
import { ActivityActions } from '../components/ActivityActions';
import { ActivityTimeFields } from '../components/ActivityTimeFields';
import { ActivityTimesPreview } from '../components/ActivityTimesPreview';
import { RepeatFields } from '../components/RepeatFields';
import { useSaveActivity, useSchedule } from '../schedule.hooks';

function ActivityForm({ title, season, activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveActivity = useSaveActivity(activity?.id);
  // Not a form value: it also applies to cancelling, and is not an unsaved change.
  const [includeFollowing, setIncludeFollowing] = useState(false);
  const [defaultValues] = useState(() =>
    activity ? toActivityValues(season, activity) : createBlankActivityValues(season, Date.now()),
  );
  const form = useSchemaForm({
    schema: useMemo(() => createActivityFormSchema(season), [season]),
    defaultValues,
    async onSubmit(body) {
      await saveActivity.mutateAsync({ ...body, includeFollowing });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={title}>
      {activity?.status === 'cancelled' ? (
        <Banner tone="danger" icon="close-circle" title={t('schedule.cancelledNotice')} />
      ) : null}
      {activity?.seriesId ? (
        <Card>
          <SwitchRow
            label={t('schedule.includeFollowing')}
            hint={t(includeFollowing ? 'schedule.seriesHint' : 'schedule.singleHint')}
            value={includeFollowing}
            onChange={setIncludeFollowing}
          />
        </Card>
      ) : null}
      <TextField form={form} name="title" label={t('schedule.activityTitle')} />
      <ChoiceField
        form={form}
        name="type"
        label={t('schedule.type')}
        options={ACTIVITY_TYPES.map((value) => ({ value, label: t(`schedule.types.${value}`) }))}
      />
      <TextField form={form} name="place" label={t('schedule.place')} />
      <ActivityTimeFields form={form} />
      {activity ? null : <RepeatFields form={form} />}
      <ActivityTimesPreview form={form} season={season} />
      {activity ? (
        <ActivityActions activity={activity} includeFollowing={includeFollowing} />
      ) : null}
    </FormScreen>
  );
}

export function ActivityFormScreen({ route }) {
  const { t } = useTranslation();
  const scheduleQuery = useSchedule();
  const activityId = route.params?.activityId;
  const title = t(activityId ? 'schedule.edit' : 'schedule.add');
  return (
    <SeasonLoader title={title}>
      {(season) => (
        <RecordLoader title={title} query={scheduleQuery} id={activityId}>
          {(activity) => <ActivityForm title={title} season={season} activity={activity} />}
        </RecordLoader>
      )}
    </SeasonLoader>
  );
}
