import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { Icon } from '../../../components/display/Icon';
import { ScriptBlock, ScriptText } from '../../../components/display/ScriptBlock';
import { Tag } from '../../../components/display/Tag';
import { Button } from '../../../components/forms/Button';
import { IconButton } from '../../../components/forms/IconButton';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useSetFollowUpStatus } from '../followUp.hooks';

/** `showsStudent` is for a list that mixes students. */
export function NoteCard({ followUp, showsStudent = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const isSeasonWritable = useIsSeasonWritable();
  const { id: followUpId, studentId: personId } = followUp;
  const isOpen = followUp.status === 'open';
  const toggleStatus = useSetFollowUpStatus(followUpId, isOpen ? 'closed' : 'open');

  return (
    <Card className="gap-2.5">
      {showsStudent ? (
        <Pressable
          role="button"
          onPress={() => navigation.navigate('StudentProfile', { personId })}
          className="flex-row items-center gap-3 active:opacity-70"
        >
          <AvatarPortrait avatar={followUp.studentAvatar} />
          <AppText variant="strong" className="flex-1">
            {followUp.studentName}
          </AppText>
          <Icon name="chevron-forward" tone="muted" size={18} />
        </Pressable>
      ) : null}
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={followUp.category} />
        <Tag tone={isOpen ? 'info' : 'muted'} label={t(`followUp.status.${followUp.status}`)} />
      </View>
      <ScriptBlock text={followUp.note}>
        <ScriptText>{followUp.note}</ScriptText>
      </ScriptBlock>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" tone="muted" className="shrink">
          {followUp.supervisorName}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatDateTime(followUp.at)}
        </AppText>
      </View>
      {isSeasonWritable ? (
        <View className="flex-row gap-2">
          <Button
            isCompact
            className="flex-1"
            variant="secondary"
            label={t(isOpen ? 'followUp.close' : 'followUp.reopen')}
            isBusy={toggleStatus.isPending}
            onPress={toggleStatus.mutate}
          />
          <IconButton
            icon="create-outline"
            label={t('followUp.edit')}
            onPress={() => navigation.navigate('FollowUpForm', { personId, followUpId })}
          />
        </View>
      ) : null}
    </Card>
  );
}
