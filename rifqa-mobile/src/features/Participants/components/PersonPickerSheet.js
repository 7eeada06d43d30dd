import { Sheet } from '../../../components/layout/Sheet';
import { PersonRow } from './PersonRow';
import { PersonSearch } from './PersonSearch';

/** Picks one person. A null `role` offers every role. The caller closes the sheet in `onSelect`. */
export function PersonPickerSheet({ title, role = 'student', onSelect, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <PersonSearch
        role={role}
        renderPerson={(person) => <PersonRow person={person} onPress={() => onSelect(person)} />}
      />
    </Sheet>
  );
}
