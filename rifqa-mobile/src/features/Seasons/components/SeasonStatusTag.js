import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/display/Tag';

const STATUS_TONES = { draft: 'info', active: 'success', closed: 'muted' };

export function SeasonStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag label={t(`seasons.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
