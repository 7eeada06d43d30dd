import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from 'rifqa-core';
import { findUndoRefusal } from 'rifqa-core/Bank';
import { AppText } from '../../../components/display/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { usePerson } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { translateError } from '../../../services/i18n';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useNow } from '../../../services/time.hooks';
import { useUndoTxn } from '../bank.hooks';
import { TxnRow } from './TxnRow';

const UNDO_EFFECT_KEYS = {
  grant: 'bank.undo.takeBack',
  counter: 'bank.undo.giveBack',
  fine: 'bank.undo.giveBack',
  transfer: 'bank.undo.reverseTransfer',
};

function UndoButton({ txn, onDone }) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const { submit, isPending, isDisabled } = useUndoTxn(txn.id, onDone);
  const textValues = { coins: formatCoins(txn.amount), name: txn.fromName ?? txn.toName };

  async function confirmUndo() {
    const isConfirmed = await confirmAction({
      title: t('bank.undo.confirmTitle'),
      message: t(UNDO_EFFECT_KEYS[txn.kind], textValues),
      confirmLabel: t('bank.undo.confirm'),
      icon: 'arrow-undo',
      tone: 'danger',
    });
    if (isConfirmed) await submit({}, { description: t('bank.undo.description', textValues) });
  }

  return (
    <Button
      variant="danger"
      icon="arrow-undo"
      label={t('bank.undo.action')}
      isBusy={isPending}
      disabled={isDisabled}
      onPress={confirmUndo}
    />
  );
}

/** Renders Undo, or else the reason why `txn` cannot be undone. */
function UndoOption({ txn, onDone }) {
  const { t } = useTranslation();
  const person = usePerson();
  const { timezone } = useFormatters();
  const now = useNow(MINUTE_MS);
  const refusal = findUndoRefusal({ person, txn, now, timezone });
  if (!refusal) return <UndoButton txn={txn} onDone={onDone} />;
  const isOpenPurchase = txn.kind === 'purchase' && !txn.isRefunded;
  return (
    <Banner message={isOpenPurchase ? t('bank.undo.purchaseHint') : translateError(refusal)} />
  );
}

/** The staff view of `txn`. */
export function TxnSheet({ txn, onClose }) {
  const { t } = useTranslation();
  const isSeasonWritable = useIsSeasonWritable();

  return (
    <Sheet title={t('bank.history.details')} onClose={onClose}>
      <TxnRow txn={txn} />
      {txn.byName ? (
        <AppText tone="muted">{t('bank.history.recordedBy', { name: txn.byName })}</AppText>
      ) : null}
      {isSeasonWritable ? <UndoOption txn={txn} onDone={onClose} /> : null}
    </Sheet>
  );
}
