import { useTranslation } from 'react-i18next';
import { formatCode } from 'rifqa-core';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { ListRow } from '../../../components/layout/ListRow';
import { isolateLtr } from '../../../services/formatters';

/** Returns a roster student's team and card number, which tell namesakes apart. */
export function describeStudent({ teamName, cardNumber }) {
  return [teamName, cardNumber && isolateLtr(formatCode(cardNumber))].filter(Boolean).join(' · ');
}

/** A ListRow for a student of the cached roster. */
export function StudentRow({ student, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={student.displayName ?? t('scan.unlistedStudent')}
      subtitle={describeStudent(student)}
      leading={<AvatarPortrait avatar={student.avatar} />}
      {...rowProps}
    />
  );
}
