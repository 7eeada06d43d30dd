import { useTranslation } from 'react-i18next';
import { canUndo } from 'rifqa-core/Bank';
import { AppText } from '../../../components/display/AppText';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { usePerson } from '../../../services/accountStore';
import { isolateLtr, useFormatters } from '../../../services/formatters';
import { useWritePermission } from '../../../services/seasonStatus';
import { useUndoTeamPoints } from '../teams.hooks';
import { TeamCrest } from './TeamCrest';

export function PointEntryRow({ entry, now }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPoints, timezone } = useFormatters();
  const person = usePerson();
  const undoPoints = useUndoTeamPoints(entry.id);
  const isUndoable =
    useWritePermission('addTeamPoints') &&
    canUndo({ person, byId: entry.by, createdAt: entry.at, now, timezone });

  async function confirmUndo() {
    const isConfirmed = await confirmAction({
      title: t('teams.undoTitle'),
      message: `${entry.teamName}\n${formatPoints(entry.points)}`,
      confirmLabel: t('teams.undo'),
      icon: 'arrow-undo',
      tone: 'danger',
    });
    if (isConfirmed) undoPoints.mutate();
  }

  return (
    <ListRow
      title={entry.reason}
      subtitle={entry.teamName}
      leading={<TeamCrest color={entry.teamColor} size={36} />}
      trailing={
        <AppText variant="strong" tone="success">
          {isolateLtr(`+${entry.points}`)}
        </AppText>
      }
      action={
        isUndoable ? (
          <IconButton icon="arrow-undo" label={t('teams.undo')} onPress={confirmUndo} />
        ) : null
      }
    >
      <AppText variant="caption" tone="muted">
        {formatDateTime(entry.at)}
      </AppText>
    </ListRow>
  );
}
