import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { ListRow } from '../../../components/layout/ListRow';
import { describeStudent, getStudentName } from '../studentLabels';

/** A ListRow for a student of the cached roster. */
export function StudentRow({ student, ...rowProps }) {
  return (
    <ListRow
      title={getStudentName(student)}
      subtitle={describeStudent(student)}
      leading={<AvatarPortrait avatar={student.avatar} />}
      {...rowProps}
    />
  );
}
