import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/forms/Button';
import { BoundField } from '../../../components/forms/BoundField';
import { IconButton } from '../../../components/forms/IconButton';
import { PersonPickerSheet } from '../../Participants/components/PersonPickerSheet';
import { PersonRow } from '../../Participants/components/PersonRow';

/** Edits the `personId` of a post's `form`. `post` is the saved post, if there is one. */
export function LinkedStudentField({ form, post }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [student, setStudent] = useState({
    displayName: post?.personName,
    avatar: post?.personAvatar,
  });

  function selectStudent(person) {
    setStudent(person);
    setIsPickerOpen(false);
    form.setFieldValue('personId', person.id);
  }

  return (
    <>
      <BoundField form={form} name="personId" label={t('news.student')}>
        {({ value, onChange }) =>
          value ? (
            <PersonRow
              person={student}
              action={
                <IconButton
                  icon="close"
                  label={t('news.unlinkStudent', { name: student.displayName })}
                  onPress={() => onChange(null)}
                />
              }
            />
          ) : (
            <Button
              variant="secondary"
              icon="person-add-outline"
              label={t('news.linkStudent')}
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      </BoundField>
      {isPickerOpen ? (
        <PersonPickerSheet
          title={t('news.linkStudent')}
          onSelect={selectStudent}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}
