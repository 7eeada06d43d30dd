import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { CodeText } from '../../../components/display/CodeText';
import { Tag } from '../../../components/display/Tag';
import { Card } from '../../../components/layout/Card';
import { MarkTags } from '../../Attendance/components/MarkTags';
import { FlagTags } from '../../FollowUp/components/FlagTags';
import { getStudentName } from '../studentLabels';

export function StudentSummary({ student, isLive, flags, mark }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <AvatarPortrait avatar={student.avatar} size={68} />
        <View className="flex-1 gap-1">
          <AppText variant="heading">{getStudentName(student)}</AppText>
          <View className="flex-row flex-wrap items-center gap-x-2.5">
            {student.teamName ? (
              <Tag tone="muted" label={student.teamName} dotColor={student.teamColor} />
            ) : null}
            <CodeText code={student.cardNumber} variant="caption" tone="muted" />
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {isLive ? (
          <Tag icon="shield-checkmark" label={t('scan.sheet.live')} />
        ) : (
          <Tag tone="coin" icon="eye" label={t('scan.sheet.notLive')} />
        )}
        {mark ? <MarkTags mark={mark} /> : null}
      </View>
      <FlagTags flags={flags} />
    </Card>
  );
}
