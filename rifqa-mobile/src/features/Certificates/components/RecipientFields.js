import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../../components/display/Tag';
import { Button } from '../../../components/forms/Button';
import { ChoiceField, SwitchField } from '../../../components/forms/fields';
import { BoundField } from '../../../components/forms/BoundField';
import { Section } from '../../../components/layout/Section';
import { PeoplePickerSheet } from '../../Participants/components/PeoplePickerSheet';
import { useTeams } from '../../Teams/teams.hooks';

export function RecipientFields({ form }) {
  const { t } = useTranslation();
  const teams = useTeams().data?.items ?? [];
  const includesAllStudents = useStore(form.store, (state) => state.values.includesAllStudents);
  const [students, setStudents] = useState([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const teamOptions = teams.map((team) => ({
    value: team.id,
    label: team.name,
    dotColor: team.color,
  }));

  function selectStudents(people) {
    setStudents(people);
    setIsPickerOpen(false);
    form.setFieldValue(
      'personIds',
      people.map((person) => person.id),
    );
  }

  return (
    <Section title={t('certificates.recipients')}>
      <SwitchField form={form} name="includesAllStudents" label={t('certificates.allStudents')} />
      {includesAllStudents || teams.length === 0 ? null : (
        <ChoiceField
          form={form}
          name="teamIds"
          label={t('certificates.teams')}
          options={teamOptions}
        />
      )}
      {includesAllStudents ? null : (
        <BoundField form={form} name="personIds">
          {() => (
            <>
              <Button
                variant="secondary"
                icon="people-outline"
                label={t('certificates.chooseStudents')}
                onPress={() => setIsPickerOpen(true)}
              />
              <View className="flex-row flex-wrap gap-1.5">
                {students.map((student) => (
                  <Tag key={student.id} label={student.displayName} />
                ))}
              </View>
            </>
          )}
        </BoundField>
      )}
      {isPickerOpen ? (
        <PeoplePickerSheet
          title={t('certificates.chooseStudents')}
          initialSelection={students}
          onDone={selectStudents}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Section>
  );
}
