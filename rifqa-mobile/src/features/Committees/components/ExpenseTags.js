import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../../components/display/Tag';

const STATUS_STYLES = {
  submitted: { tone: 'coin', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'muted', icon: 'close-circle' },
};

export function ExpenseTags({ expense }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tag label={t(`expenses.statuses.${expense.status}`)} {...STATUS_STYLES[expense.status]} />
      {expense.isOverBudget ? (
        <Tag tone="danger" icon="warning" label={t('committees.overBudget')} />
      ) : null}
    </View>
  );
}
