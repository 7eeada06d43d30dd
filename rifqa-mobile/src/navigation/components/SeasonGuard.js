import { useTranslation } from 'react-i18next';
import { NoSeasonScreen } from '../../features/Seasons/components/NoSeasonScreen';
import { usePerson } from '../../services/accountStore';

/** Renders `children`, unless `screen` declares `needsSeason` and the person has no season. */
export function SeasonGuard({ screen, children }) {
  const { t } = useTranslation();
  const person = usePerson();
  if (screen.needsSeason && person.seasonId === null)
    return <NoSeasonScreen title={t(screen.titleKey)} />;
  return children;
}
