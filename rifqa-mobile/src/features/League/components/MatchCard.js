import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../services/formatters';
import { TeamCrest } from '../../Teams/components/TeamCrest';

function MatchSide({ team }) {
  return (
    <View className="flex-1 items-center gap-1">
      <TeamCrest color={team.color} size={36} />
      <AppText variant="label" align="center">
        {team.name}
      </AppText>
    </View>
  );
}

export function MatchCard({ match, standings, onPress }) {
  const { formatDay, getDay } = useFormatters();
  const findTeam = (teamId) => standings.find((standing) => standing.teamId === teamId);
  return (
    <Card onPress={onPress} className="flex-row items-start gap-2">
      <MatchSide team={findTeam(match.homeTeamId)} />
      <View className="items-center">
        {/* Separate texts keep each score beside its team when the row is mirrored. */}
        <View className="flex-row items-center gap-3">
          <AppText variant="title">{match.homeScore}</AppText>
          <AppText tone="muted">–</AppText>
          <AppText variant="title">{match.awayScore}</AppText>
        </View>
        <AppText variant="caption" tone="muted">
          {formatDay(getDay(match.playedAt), 'd MMMM')}
        </AppText>
      </View>
      <MatchSide team={findTeam(match.awayTeamId)} />
    </Card>
  );
}
