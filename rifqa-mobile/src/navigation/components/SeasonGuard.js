import { useTranslation } from 'react-i18next';
import { NoSeasonScreen } from '../../features/Seasons/components/NoSeasonScreen';
import { usePerson } from '../../services/accountStore';
import { ClosedSeasonScreen } from './ClosedSeasonScreen';

/** Renders `children`, unless the person lacks the season that `screen` declares it needs. */
export function SeasonGuard({ screen: { titleKey, needsSeason, needsActiveSeason }, children }) {
  const { t } = useTranslation();
  const person = usePerson();
  if ((needsSeason || needsActiveSeason) && person.seasonId === null)
    return <NoSeasonScreen title={t(titleKey)} />;
  if (needsActiveSeason && person.seasonStatus !== 'active')
    return <ClosedSeasonScreen title={t(titleKey)} />;
  return children;
}
