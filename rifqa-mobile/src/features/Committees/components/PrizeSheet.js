import { useTranslation } from 'react-i18next';
import { prizeSchema } from 'rifqa-core/Committees';
import { TextField } from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Sheet } from '../../../components/layout/Sheet';
import { useFormatters } from '../../../services/formatters';
import { MoneyOfflineBanner } from '../../Bank/components/MoneyOfflineBanner';
import { PersonRow } from '../../Participants/components/PersonRow';
import { usePayPrize } from '../committees.hooks';

export function PrizeSheet({ budget, student, onClose }) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const { submit, isDisabled } = usePayPrize(onClose);
  const form = useSchemaForm({
    schema: prizeSchema,
    defaultValues: { committeeId: budget.id, personId: student.id, amount: '', note: '' },
    onSubmit(body) {
      const values = { coins: formatCoins(body.amount), name: student.displayName };
      return submit(body, { description: t('prizes.description', values) });
    },
  });

  return (
    <Sheet title={t('prizes.from', { name: budget.name })} onClose={onClose}>
      <MoneyOfflineBanner />
      <PersonRow person={student} />
      <TextField
        form={form}
        name="amount"
        kind="integer"
        label={t('prizes.amount')}
        hint={t('prizes.remaining', { coins: formatCoins(budget.coinsRemaining) })}
      />
      <TextField form={form} name="note" label={t('prizes.note')} hint={t('common.optional')} />
      <SubmitButton form={form} icon="gift" label={t('prizes.submit')} disabled={isDisabled} />
    </Sheet>
  );
}
