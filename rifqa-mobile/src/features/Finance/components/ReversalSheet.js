import { useTranslation } from 'react-i18next';
import { ledgerReversalSchema } from 'rifqa-core/Finance';
import { AppText } from '../../../components/display/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { TextField } from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Sheet } from '../../../components/layout/Sheet';
import { useReverseLedgerEntry } from '../finance.hooks';

export function ReversalSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const reverseEntry = useReverseLedgerEntry(entry.id);
  const form = useSchemaForm({
    schema: ledgerReversalSchema,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await reverseEntry.mutateAsync(body);
      onClose();
    },
  });

  return (
    <Sheet title={t('finance.reverseTitle')} onClose={onClose}>
      <AppText tone="muted">{t('finance.reverseMessage')}</AppText>
      {entry.expenseId ? <Banner tone="coin" message={t('finance.reverseExpenseMessage')} /> : null}
      <TextField form={form} name="reason" label={t('finance.reason')} />
      <SubmitButton form={form} variant="danger" icon="arrow-undo" label={t('finance.reverse')} />
    </Sheet>
  );
}
