import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PERSON_ROLES, personSchema } from 'rifqa-core/Participants';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { CardCodeBox } from '../components/CardCodeBox';
import { PersonFields } from '../components/PersonFields';
import { useAddParticipant, useParticipant, useUpdateParticipant } from '../participants.hooks';

function toFormValues(person) {
  return {
    displayName: person.displayName ?? '',
    role: person.role ?? 'student',
    teamId: person.teamId ?? '',
    committeeId: person.committeeId ?? '',
    committeeRole: person.committeeRole ?? 'member',
    email: person.email ?? '',
    phone: person.phone ?? '',
  };
}

function NewPersonForm({ initialValues, onAddAnother }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addParticipant = useAddParticipant();

  /** Resolves to false when the admin wants to add another person. */
  function presentCard({ displayName, cardCode }) {
    return confirmAction({
      icon: 'id-card',
      title: t('participants.card.ready', { name: displayName }),
      content: <CardCodeBox cardCode={cardCode} />,
      confirmLabel: t('common.done'),
      cancelLabel: t('participants.addAnother'),
    });
  }

  const form = useSchemaForm({
    schema: personSchema,
    defaultValues: toFormValues(initialValues),
    async onSubmit(body) {
      const person = await addParticipant.mutateAsync(body);
      if (person.cardCode && !(await presentCard(person))) onAddAnother(person);
      else navigation.replace('Participant', { personId: person.id });
    },
  });

  return (
    <FormScreen form={form} title={t('participants.add')}>
      <PersonFields form={form} />
    </FormScreen>
  );
}

function EditPersonForm({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateParticipant = useUpdateParticipant(person.id);
  const form = useSchemaForm({
    schema: personSchema,
    defaultValues: toFormValues(person),
    async onSubmit(body) {
      await updateParticipant.mutateAsync(body);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('participants.edit')}>
      <PersonFields form={form} savedRole={person.role} />
    </FormScreen>
  );
}

/** A new person starts with the `role` param, or with the role and team of the one just added. */
export function ParticipantFormScreen({ route }) {
  const { t } = useTranslation();
  const personId = route.params?.personId;
  const personQuery = useParticipant(personId);
  const [previousPerson, setPreviousPerson] = useState(null);
  if (!personId) {
    const { id, role, teamId } = previousPerson ?? {
      role: PERSON_ROLES.find((value) => value === route.params?.role),
    };
    return (
      <NewPersonForm key={id} initialValues={{ role, teamId }} onAddAnother={setPreviousPerson} />
    );
  }
  return (
    <RecordLoader title={t('participants.edit')} query={personQuery} id={personId}>
      {(person) => <EditPersonForm person={person} />}
    </RecordLoader>
  );
}
