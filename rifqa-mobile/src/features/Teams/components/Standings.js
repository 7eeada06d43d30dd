import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../services/formatters';
import { OwnTeamTag } from './OwnTeamTag';
import { Podium } from './Podium';
import { TeamCrest } from './TeamCrest';

const PODIUM_SIZE = 3;

/** `teams` are ranked best first. A team with no points is never on the podium. */
export function Standings({ teams }) {
  const { formatPoints } = useFormatters();
  const podiumTeams = teams.slice(0, PODIUM_SIZE).filter((team) => team.points > 0);
  return (
    <View className="gap-2.5">
      {podiumTeams.length > 0 ? <Podium teams={podiumTeams} /> : null}
      {teams.slice(podiumTeams.length).map((team) => (
        <ListRow
          key={team.id}
          title={team.name}
          leading={
            <>
              <AppText variant="heading" tone="muted">
                {team.rank}
              </AppText>
              <TeamCrest color={team.color} />
            </>
          }
          trailing={<AppText variant="label">{formatPoints(team.points)}</AppText>}
        >
          <OwnTeamTag teamId={team.id} />
        </ListRow>
      ))}
    </View>
  );
}
