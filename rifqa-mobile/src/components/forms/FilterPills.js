import { ScrollView } from 'react-native';
import { PillGroup } from './PillGroup';

/** A PillGroup on one line that scrolls to the screen's edges, for the filters above a list. */
export function FilterPills(pillGroupProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5"
      contentContainerClassName="px-5"
    >
      <PillGroup {...pillGroupProps} />
    </ScrollView>
  );
}
