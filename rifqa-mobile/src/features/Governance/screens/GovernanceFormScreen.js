import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { GOVERNANCE_KINDS, governanceItemSchema } from 'rifqa-core/Governance';
import { DocumentRow } from '../../../components/display/DocumentRow';
import { Banner } from '../../../components/feedback/Banner';
import { ChoiceField, DayField, TextField } from '../../../components/forms/fields';
import { DocumentField } from '../../../components/forms/fileFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { IconButton } from '../../../components/forms/IconButton';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { useFormatters } from '../../../services/formatters';
import { useGovernanceItems, useSaveGovernanceItem } from '../governance.hooks';

const RECENT_MEETING_COUNT = 6;

/** Offers the latest meetings, and the one with `linkedMeetingId` however old it is. */
function MeetingField({ form, meetings, linkedMeetingId }) {
  const { t } = useTranslation();
  const meetingOptions = meetings
    .filter(({ id }, index) => index < RECENT_MEETING_COUNT || id === linkedMeetingId)
    .map(({ id, title }) => ({ value: id, label: title }));
  return (
    <ChoiceField
      form={form}
      name="meetingId"
      label={t('governance.takenAt')}
      options={[...meetingOptions, { value: '', label: t('governance.noMeeting') }]}
    />
  );
}

/** `initialValues` is the stored item, or the `kind`, `date` and `meetingId` of a new one. */
function GovernanceForm({ initialValues, meetings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: itemId, title = '', date, meetingId, docUrl } = initialValues;
  const saveItem = useSaveGovernanceItem(itemId);
  const form = useSchemaForm({
    schema: governanceItemSchema,
    defaultValues: {
      kind: initialValues.kind,
      title,
      date,
      meetingId: meetingId ?? '',
      document: null,
      removeDocument: false,
    },
    // The typed values are sent, because a multipart form clears a field with '' and omits null.
    async onSubmit(_item, values) {
      await saveItem.mutateAsync(
        values.kind === 'decision' ? values : { ...values, meetingId: '' },
      );
      navigation.goBack();
    },
  });
  const { kind, removeDocument } = useStore(form.store, (state) => state.values);
  const kindOptions = GOVERNANCE_KINDS.map((value) => ({
    value,
    label: t(`governance.kinds.${value}`),
  }));

  return (
    <FormScreen form={form} title={t(itemId ? `governance.edit.${kind}` : 'governance.add')}>
      {itemId ? null : (
        <ChoiceField form={form} name="kind" label={t('governance.kind')} options={kindOptions} />
      )}
      <TextField form={form} name="title" label={t('governance.itemTitle')} />
      <DayField form={form} name="date" label={t('governance.date')} />
      {kind === 'decision' && meetings.length > 0 ? (
        <MeetingField form={form} meetings={meetings} linkedMeetingId={meetingId} />
      ) : null}
      {docUrl && !removeDocument ? (
        <DocumentRow
          record={initialValues}
          action={
            <IconButton
              icon="close"
              label={t('files.remove')}
              onPress={() => form.setFieldValue('removeDocument', true)}
            />
          }
        />
      ) : (
        <DocumentField
          form={form}
          name="document"
          label={t('files.document')}
          hint={t('files.documentHint')}
        />
      )}
      {initialValues.isPublished ? (
        <Banner
          icon="globe"
          title={t('governance.published')}
          message={t('governance.publishWarning')}
        />
      ) : null}
    </FormScreen>
  );
}

export function GovernanceFormScreen({ route }) {
  const { t } = useTranslation();
  const { getDay } = useFormatters();
  const { itemId, meetingId } = route.params ?? {};
  const itemsQuery = useGovernanceItems();
  const meetings = itemsQuery.data?.items.filter((item) => item.kind === 'meeting') ?? [];

  function getInitialValues(record) {
    if (itemId) return record;
    if (meetingId) return { kind: 'decision', date: record.date, meetingId };
    return { kind: 'meeting', date: getDay(new Date()) };
  }

  return (
    <RecordLoader title={t('governance.title')} query={itemsQuery} id={itemId ?? meetingId}>
      {(record) => <GovernanceForm initialValues={getInitialValues(record)} meetings={meetings} />}
    </RecordLoader>
  );
}
