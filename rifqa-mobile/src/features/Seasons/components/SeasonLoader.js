import { QueryView } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { usePerson } from '../../../services/accountStore';
import { useSeason } from '../seasons.hooks';
import { NoSeasonScreen } from './NoSeasonScreen';

/** Renders `children(season)`, or else a screen with the loading, error or no-season state. */
export function SeasonLoader({ title, children }) {
  const { seasonId } = usePerson();
  const seasonQuery = useSeason();
  if (seasonId === null) return <NoSeasonScreen title={title} />;
  if (seasonQuery.data) return children(seasonQuery.data);
  return (
    <Screen title={title}>
      <QueryView query={seasonQuery} />
    </Screen>
  );
}
