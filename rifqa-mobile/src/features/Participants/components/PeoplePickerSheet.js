import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { Button } from '../../../components/forms/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { PersonRow } from './PersonRow';
import { PersonSearch } from './PersonSearch';

function PersonCheckbox({ person, isChecked, onPress }) {
  const icon = isChecked ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <Pressable
      role="checkbox"
      aria-label={person.displayName}
      aria-checked={isChecked}
      onPress={onPress}
      className="active:opacity-70"
    >
      <PersonRow
        person={person}
        trailing={<Icon name={icon} tone={isChecked ? 'primary' : 'muted'} size={26} />}
      />
    </Pressable>
  );
}

/** Picks several people. A null `role` offers every role. The caller closes the sheet in `onDone`. */
export function PeoplePickerSheet({
  title,
  role = 'student',
  initialSelection = [],
  onDone,
  onClose,
}) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(initialSelection);
  const isSelected = (person) => selection.some(({ id }) => id === person.id);

  function togglePerson(person) {
    setSelection(
      isSelected(person) ? selection.filter(({ id }) => id !== person.id) : [...selection, person],
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Button
        icon="checkmark"
        label={t('participants.doneWithCount', { total: selection.length })}
        onPress={() => onDone(selection)}
      />
      <PersonSearch
        role={role}
        renderPerson={(person) => (
          <PersonCheckbox
            person={person}
            isChecked={isSelected(person)}
            onPress={() => togglePerson(person)}
          />
        )}
      />
    </Sheet>
  );
}
