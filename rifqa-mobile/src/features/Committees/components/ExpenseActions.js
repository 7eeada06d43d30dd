import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { expenseDecisionSchema, isExpenseReviewer } from 'rifqa-core/Committees';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { TextField } from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Sheet } from '../../../components/layout/Sheet';
import { usePerson } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { useDecideExpense, useWithdrawExpense } from '../committees.hooks';

function RejectionSheet({ expense, onClose }) {
  const { t } = useTranslation();
  const decideExpense = useDecideExpense(expense.id);
  const form = useSchemaForm({
    schema: expenseDecisionSchema,
    defaultValues: { status: 'rejected', note: '' },
    async onSubmit(decision) {
      await decideExpense.mutateAsync(decision);
      onClose();
    },
  });

  return (
    <Sheet title={t('expenses.rejectTitle')} onClose={onClose}>
      <TextField
        form={form}
        name="note"
        label={t('expenses.reason')}
        hint={t('expenses.rejectHint')}
      />
      <SubmitButton form={form} variant="danger" label={t('common.reject')} />
    </Sheet>
  );
}

function DecisionButtons({ expense }) {
  const { t } = useTranslation();
  const { formatRiyals } = useFormatters();
  const decideExpense = useDecideExpense(expense.id);
  const [isRejecting, setIsRejecting] = useState(false);

  async function confirmApproval() {
    const isConfirmed = await confirmAction({
      title: t('expenses.approveTitle', { amount: formatRiyals(expense.amount) }),
      message: t(expense.isOverBudget ? 'expenses.approveOverBudget' : 'expenses.approveMessage'),
      confirmLabel: t('expenses.approve'),
      icon: 'checkmark-circle',
    });
    if (isConfirmed) decideExpense.mutate({ status: 'approved' });
  }

  return (
    <View className="flex-row gap-3">
      <Button
        className="flex-1"
        variant="danger"
        icon="close"
        label={t('common.reject')}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        className="flex-1"
        icon="checkmark"
        label={t('expenses.approve')}
        isBusy={decideExpense.isPending}
        onPress={confirmApproval}
      />
      {isRejecting ? (
        <RejectionSheet expense={expense} onClose={() => setIsRejecting(false)} />
      ) : null}
    </View>
  );
}

/** What the signed-in person can do with an undecided `expense`. */
export function ExpenseActions({ expense }) {
  const { t } = useTranslation();
  const person = usePerson();
  const withdrawExpense = useWithdrawExpense(expense.id);

  if (expense.by === person.id) {
    return (
      <DeleteButton
        label={t('expenses.withdraw')}
        title={t('expenses.withdrawTitle')}
        message={t('expenses.withdrawMessage')}
        confirmLabel={t('expenses.withdraw')}
        mutation={withdrawExpense}
      />
    );
  }
  return isExpenseReviewer(person, expense.committeeId) ? (
    <DecisionButtons expense={expense} />
  ) : null;
}
