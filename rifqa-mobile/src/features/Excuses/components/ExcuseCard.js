import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { ScriptBlock, ScriptText } from '../../../components/display/ScriptBlock';
import { Tag } from '../../../components/display/Tag';
import { Card } from '../../../components/layout/Card';
import { usePerson } from '../../../services/accountStore';
import { useFormatStart } from '../../Schedule/schedule.hooks';

const STATUS_STYLES = {
  pending: { icon: 'time', tone: 'coin' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'danger' },
  activityCancelled: { tone: 'muted' },
};

/** `children` are the card's buttons. The student is named unless the excuse is the viewer's. */
export function ExcuseCard({ excuse, children }) {
  const { t } = useTranslation();
  const formatStart = useFormatStart();
  const isOwn = usePerson().id === excuse.personId;
  const status = excuse.activityStatus === 'cancelled' ? 'activityCancelled' : excuse.status;

  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        {isOwn ? null : <AvatarPortrait avatar={excuse.personAvatar} />}
        <View className="flex-1">
          {isOwn ? null : <AppText variant="strong">{excuse.personName}</AppText>}
          <AppText variant={isOwn ? 'strong' : 'caption'}>{excuse.activityTitle}</AppText>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <AppText variant="caption" tone="muted" className="shrink">
              {formatStart(excuse.activityStartsAt)}
            </AppText>
            {isOwn || status !== 'pending' ? (
              <Tag {...STATUS_STYLES[status]} label={t(`excuses.statuses.${status}`)} />
            ) : null}
          </View>
        </View>
      </View>
      <View className="rounded-field bg-background px-3.5 py-2.5">
        <ScriptBlock text={excuse.reason}>
          <ScriptText>{excuse.reason}</ScriptText>
        </ScriptBlock>
      </View>
      {excuse.decidedByName ? (
        <AppText variant="caption" tone="muted">
          {t('excuses.decidedBy', { name: excuse.decidedByName })}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}
