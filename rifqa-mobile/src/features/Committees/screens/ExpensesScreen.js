import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useExpenses } from '../committees.hooks';
import { ExpenseRow } from '../components/ExpenseRow';

export function ExpensesScreen() {
  const { t } = useTranslation();
  const expensesQuery = useExpenses({ status: 'submitted' });
  return (
    <ListScreen
      title={t('expenses.awaiting')}
      query={expensesQuery}
      empty={
        <StateMessage
          icon="checkmark-done"
          title={t('expenses.noneAwaitingTitle')}
          message={t('expenses.noneAwaitingMessage')}
        />
      }
      renderItem={(expense) => <ExpenseRow expense={expense} showsCommittee />}
    />
  );
}
