import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { expenseFormSchema } from 'rifqa-core/Committees';
import { toHalalas } from 'rifqa-core/Finance';
import { Banner } from '../../../components/feedback/Banner';
import { TextField } from '../../../components/forms/fields';
import { ImageField } from '../../../components/forms/fileFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { useFormatters } from '../../../services/formatters';
import { playHaptic } from '../../../services/haptics';
import { useMyCommittee, useSubmitExpense } from '../committees.hooks';
import { InvoiceQrField } from '../components/InvoiceQrField';

export function ExpenseFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatRiyals } = useFormatters();
  const { data: committee } = useMyCommittee();
  const submitExpense = useSubmitExpense();
  const form = useSchemaForm({
    schema: expenseFormSchema,
    defaultValues: { amount: '', description: '', invoice: null, invoiceQr: '' },
    async onSubmit(expense) {
      await submitExpense.mutateAsync(expense);
      playHaptic('success');
      navigation.goBack();
    },
  });
  const typedAmount = useStore(form.store, (state) => state.values.amount);
  const amount = expenseFormSchema.shape.amount.safeParse(typedAmount).data;
  const exceedsBudget = committee && amount && toHalalas(amount) > toHalalas(committee.remaining);

  return (
    <FormScreen form={form} title={t('expenses.add')} submitLabel={t('expenses.submit')}>
      <InvoiceQrField form={form} />
      <TextField
        form={form}
        name="amount"
        kind="decimal"
        label={t('finance.amount')}
        hint={
          committee && t('expenses.remainingHint', { amount: formatRiyals(committee.remaining) })
        }
      />
      {exceedsBudget ? (
        <Banner tone="coin" icon="warning" message={t('expenses.exceedsBudget')} />
      ) : null}
      <TextField form={form} name="description" label={t('finance.description')} />
      <Banner
        icon="shield-checkmark"
        title={t('expenses.photoRule')}
        message={t('expenses.photoRuleDetail')}
      />
      <ImageField form={form} name="invoice" label={t('expenses.invoicePhoto')} />
    </FormScreen>
  );
}
