import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPermission } from 'rifqa-core';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { ListScreen } from '../../../components/layout/ListScreen';
import { usePerson } from '../../../services/accountStore';
import { useExpenses } from '../committees.hooks';
import { BudgetSummary } from './BudgetSummary';
import { ExpenseRow } from './ExpenseRow';
import { MemberList } from './MemberList';
import { PrizeBudgetCard } from './PrizeBudgetCard';

const TABS = ['expenses', 'members'];

/** The screen of one committee, for its members and for admins. It takes ScreenFrame's props. */
export function CommitteeView({ committee, ...frameProps }) {
  const { t } = useTranslation();
  const person = usePerson();
  const canReadExpenses =
    hasPermission(person, 'committee') || hasPermission(person, 'manageFinance');
  const [tab, setTab] = useState(canReadExpenses ? 'expenses' : 'members');
  const expensesQuery = useExpenses({ committeeId: committee.id }, { enabled: canReadExpenses });
  const listProps =
    tab === 'expenses'
      ? {
          query: expensesQuery,
          renderItem: (expense) => <ExpenseRow expense={expense} />,
          empty: (
            <StateMessage
              icon="receipt-outline"
              title={t('expenses.emptyTitle')}
              message={t('expenses.emptyMessage')}
            />
          ),
        }
      : {
          query: { data: { items: [committee] } },
          renderItem: () => <MemberList committee={committee} />,
        };

  return (
    <ListScreen title={committee.name} {...listProps} {...frameProps}>
      <BudgetSummary committee={committee} />
      {committee.budgetCoins > 0 ? (
        <PrizeBudgetCard title={t('prizes.budget')} budget={committee} />
      ) : null}
      {canReadExpenses ? (
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`committees.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      ) : null}
    </ListScreen>
  );
}
