import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../services/formatters';
import { ExpenseTags } from './ExpenseTags';

export function ExpenseRow({ expense, showsCommittee = false }) {
  const navigation = useNavigation();
  const { formatRiyals, formatDay, getDay } = useFormatters();
  const details = [
    showsCommittee && expense.committeeName,
    expense.byName,
    formatDay(getDay(expense.at), 'd MMMM'),
  ];

  return (
    <Card
      className="gap-2"
      onPress={() => navigation.navigate('Expense', { expenseId: expense.id })}
    >
      <View className="flex-row gap-3">
        <AppText variant="strong" numberOfLines={2} className="flex-1">
          {expense.description}
        </AppText>
        <AppText
          variant="strong"
          tone={expense.status === 'rejected' ? 'muted' : 'text'}
          className={expense.status === 'rejected' ? 'line-through' : ''}
        >
          {formatRiyals(expense.amount)}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <ExpenseTags expense={expense} />
        {details.filter(Boolean).map((detail) => (
          <AppText key={detail} variant="caption" tone="muted" className="shrink">
            {detail}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
