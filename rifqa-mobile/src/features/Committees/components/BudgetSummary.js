import { useTranslation } from 'react-i18next';
import { toHalalas, toRiyals } from 'rifqa-core/Finance';
import { Banner } from '../../../components/feedback/Banner';
import { useFormatters } from '../../../services/formatters';
import { RiyalBalanceCard } from '../../Finance/components/RiyalBalanceCard';

export function BudgetSummary({ committee }) {
  const { t } = useTranslation();
  const { formatRiyals } = useFormatters();
  const { budgetMoney, spent, remaining, pending } = committee;

  return (
    <>
      <RiyalBalanceCard
        label={t('committees.remaining')}
        amount={remaining}
        note={
          committee.pendingCount > 0
            ? t('committees.pendingNote', { amount: formatRiyals(pending) })
            : null
        }
        figures={[
          { label: t('committees.budget'), amount: budgetMoney },
          { label: t('committees.spent'), amount: spent },
        ]}
      />
      {committee.isOverBudget ? (
        <Banner
          tone="danger"
          icon="warning"
          title={t('committees.overBudgetBy', {
            amount: formatRiyals(toRiyals(-toHalalas(remaining))),
          })}
        />
      ) : null}
    </>
  );
}
