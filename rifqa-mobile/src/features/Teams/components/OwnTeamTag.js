import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/display/Tag';
import { usePerson } from '../../../services/accountStore';

export function OwnTeamTag({ teamId }) {
  const { t } = useTranslation();
  return usePerson().teamId === teamId ? <Tag label={t('teams.myTeam')} /> : null;
}
