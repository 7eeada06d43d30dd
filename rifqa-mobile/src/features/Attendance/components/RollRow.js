import { View } from 'react-native';
import { StudentRow } from '../../Scan/components/StudentRow';
import { MarkTags } from './MarkTags';

export function RollRow({ student, mark, ...rowProps }) {
  return (
    <StudentRow student={student} {...rowProps}>
      {mark ? (
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <MarkTags mark={mark} />
        </View>
      ) : null}
    </StudentRow>
  );
}
