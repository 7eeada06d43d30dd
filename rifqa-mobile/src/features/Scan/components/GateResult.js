import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { Icon } from '../../../components/display/Icon';
import { useTheme } from '../../../components/layout/ThemedRoot';
import { SOFT_BACKGROUND_CLASSES } from '../../../constants/theme';
import { MarkTags } from '../../Attendance/components/MarkTags';
import { describeMarkResult } from '../../Attendance/markFeedback';
import { getStudentName } from '../studentLabels';

/** The last card's `result` (`{ student?, refusal }`). Its border is dashed until `mark` is sent. */
export function GateResult({ result, mark }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { student, refusal } = result;
  const { message, tone, icon } = describeMarkResult(refusal);
  const title = student ? getStudentName(student) : t('scan.gate.refused');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View
      role="status"
      className={`gap-2 rounded-card border-2 p-3 ${SOFT_BACKGROUND_CLASSES[tone]}`}
      style={{ borderColor: colors[tone], borderStyle: mark?.isPending ? 'dashed' : 'solid' }}
    >
      <View className="flex-row items-center gap-3">
        {student ? (
          <View
            className="rounded-full p-1"
            style={{ backgroundColor: student.teamColor ?? colors.card }}
          >
            <AvatarPortrait avatar={student.avatar} size={56} />
          </View>
        ) : null}
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Icon name={icon} tone={tone} size={28} />
            <AppText variant="strong" tone={tone} className="flex-1">
              {message}
            </AppText>
          </View>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
        </View>
      </View>
      {mark ? (
        <View className="flex-row flex-wrap gap-1.5">
          <MarkTags mark={mark} />
        </View>
      ) : null}
    </View>
  );
}
