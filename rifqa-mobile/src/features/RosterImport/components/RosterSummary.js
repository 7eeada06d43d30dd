import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { Card } from '../../../components/layout/Card';
import { OUTCOME_TONES } from './RosterRow';

const MAX_LISTED_TEAMS = 20;

export function RosterSummary({ counts, newTeams }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-y-2">
        {Object.entries(counts)
          .filter(([, count]) => count > 0)
          .map(([outcome, count]) => (
            <View key={outcome} className="grow basis-1/3">
              <AppText variant="title" tone={OUTCOME_TONES[outcome]} align="center">
                {count}
              </AppText>
              <AppText variant="caption" tone="muted" align="center">
                {t(`rosterImport.outcomes.${outcome}`)}
              </AppText>
            </View>
          ))}
      </View>
      {newTeams.length > 0 ? (
        <View className="flex-row flex-wrap items-center gap-2 border-t border-border pt-3">
          <AppText variant="label">
            {t('rosterImport.newTeams', { total: newTeams.length })}
          </AppText>
          {newTeams.slice(0, MAX_LISTED_TEAMS).map((name) => (
            <Tag key={name} icon="flag" label={name} />
          ))}
        </View>
      ) : null}
    </Card>
  );
}
