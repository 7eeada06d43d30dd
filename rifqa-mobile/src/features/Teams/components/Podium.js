import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { SOFT_BACKGROUND_CLASSES } from '../../../constants/theme';
import { useFormatters } from '../../../services/formatters';
import { OwnTeamTag } from './OwnTeamTag';
import { TeamCrest } from './TeamCrest';

// Keyed by rank, so that tied teams stand equally high.
const STEP_STYLES = {
  1: { minHeight: 116, tone: 'coin' },
  2: { minHeight: 92, tone: 'primary' },
  3: { minHeight: 72, tone: 'info' },
};

function PodiumStep({ team }) {
  const { formatPoints } = useFormatters();
  const { minHeight, tone } = STEP_STYLES[team.rank];
  return (
    <View className="flex-1 items-center gap-1">
      {team.rank === 1 ? <Icon name="trophy" tone="coin" size={26} /> : null}
      <TeamCrest color={team.color} size={team.rank === 1 ? 64 : 52} />
      <AppText variant="label" align="center" className="self-stretch">
        {team.name}
      </AppText>
      <OwnTeamTag teamId={team.id} />
      <View
        className={`mt-1 justify-center self-stretch rounded-t-field p-1 ${SOFT_BACKGROUND_CLASSES[tone]}`}
        style={{ minHeight }}
      >
        <AppText variant="title" tone={tone} align="center">
          {team.rank}
        </AppText>
        <AppText variant="label" align="center">
          {formatPoints(team.points)}
        </AppText>
      </View>
    </View>
  );
}

/** `teams` are at most three, best first. The best stands in the middle. */
export function Podium({ teams: [first, second, third] }) {
  return (
    <Card isPadded={false} className="flex-row items-end gap-2 px-3 pt-4">
      {[second, first, third].filter(Boolean).map((team) => (
        <PodiumStep key={team.id} team={team} />
      ))}
    </Card>
  );
}
