import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { Tag } from '../../../components/display/Tag';
import { Card } from '../../../components/layout/Card';
import { isolateLtr, useFormatters } from '../../../services/formatters';
import { FlagTags } from './FlagTags';

function SummaryFigure({ label, value, tone }) {
  return (
    <View className="flex-1">
      <AppText variant="heading" tone={tone} align="center">
        {value}
      </AppText>
      <AppText variant="caption" tone="muted" align="center">
        {label}
      </AppText>
    </View>
  );
}

export function ProfileSummary({ profile }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const presentCount = profile.attendance.filter((record) => record.status === 'present').length;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <AvatarPortrait avatar={profile.avatar} size={68} />
        <View className="flex-1 gap-1">
          <AppText role="heading" variant="heading">
            {profile.displayName}
          </AppText>
          {profile.teamName ? (
            <Tag tone="muted" dotColor={profile.teamColor} label={profile.teamName} />
          ) : null}
        </View>
      </View>
      <FlagTags flags={profile.flags} />
      <View className="flex-row border-t border-border pt-3">
        <SummaryFigure
          label={t('studentProfile.sections.attendance')}
          value={isolateLtr(`${presentCount} / ${profile.attendance.length}`)}
          tone="primary"
        />
        <SummaryFigure
          label={t('studentProfile.sections.coins')}
          value={formatInteger(profile.balance)}
          tone="coin"
        />
        <SummaryFigure
          label={t('studentProfile.sections.violations')}
          value={profile.violationCount}
          tone={profile.violationCount > 0 ? 'danger' : 'text'}
        />
      </View>
    </Card>
  );
}
