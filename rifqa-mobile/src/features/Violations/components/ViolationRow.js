import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from 'rifqa-core';
import { findViolationUndoRefusal } from 'rifqa-core/Violations';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { IconBadge } from '../../../components/display/IconBadge';
import { Tag } from '../../../components/display/Tag';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { ListRow } from '../../../components/layout/ListRow';
import { usePerson } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useNow } from '../../../services/time.hooks';
import { useFineFormatter, useUndoViolation } from '../violations.hooks';

function UndoViolationButton({ violation }) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const { submit, isPending, isDisabled } = useUndoViolation(violation.id);
  const summary = { name: violation.personName, coins: formatCoins(violation.fineCoins) };

  async function confirmUndo() {
    const isConfirmed = await confirmAction({
      title: t('violations.undoTitle'),
      message: t(
        violation.txnId ? 'violations.undoRefundMessage' : 'violations.undoMessage',
        summary,
      ),
      confirmLabel: t('violations.undo'),
      cancelLabel: t('violations.keep'),
      icon: 'arrow-undo',
      tone: 'danger',
    });
    if (isConfirmed) await submit({}, { description: t('violations.undoDescription', summary) });
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={t('violations.undoShort')}
      isBusy={isPending}
      disabled={isDisabled}
      onPress={confirmUndo}
    />
  );
}

/** `showsStudent` is for a list that mixes students. */
export function ViolationRow({ violation, showsStudent = false, onPress }) {
  const { t } = useTranslation();
  const person = usePerson();
  const now = useNow(MINUTE_MS);
  const { formatDateTime, timezone } = useFormatters();
  const formatFine = useFineFormatter();
  const isUndoable =
    useIsSeasonWritable() && !findViolationUndoRefusal({ person, violation, now, timezone });
  const tone = violation.undoneAt ? 'muted' : 'danger';

  return (
    <ListRow
      title={showsStudent ? violation.personName : violation.type}
      leading={
        showsStudent ? (
          <AvatarPortrait avatar={violation.personAvatar} />
        ) : (
          <IconBadge icon="warning" tone={tone} />
        )
      }
      trailing={violation.undoneAt ? <Tag tone="muted" label={t('violations.undone')} /> : null}
      action={isUndoable ? <UndoViolationButton violation={violation} /> : null}
      onPress={onPress}
    >
      {showsStudent ? <AppText variant="caption">{violation.type}</AppText> : null}
      <AppText variant="label" tone={tone}>
        {formatFine(violation)}
      </AppText>
      <AppText variant="caption" tone="muted">
        {formatDateTime(violation.at)}
      </AppText>
      <AppText variant="caption" tone="muted" numberOfLines={1}>
        {violation.byName}
      </AppText>
    </ListRow>
  );
}
