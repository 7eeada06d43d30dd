import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../services/formatters';
import { useWritePermission } from '../../../services/seasonStatus';
import { PersonRow } from '../../Participants/components/PersonRow';
import { usePrizeBudgets, usePrizes } from '../committees.hooks';
import { PrizeBudgetCard } from '../components/PrizeBudgetCard';

/** Opens the winner's coin history, where a prize can be undone. */
function PrizeRow({ prize }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCoins, formatDateTime } = useFormatters();
  return (
    <PersonRow
      person={{ displayName: prize.toName, avatar: prize.toAvatar }}
      subtitle={prize.note}

      onPress={() => navigation.navigate('CoinHistory', { personId: prize.toId })}
    >
      <View className="mt-1.5 flex-row flex-wrap items-center gap-2">
        {prize.isUndone ? (
          <Tag tone="muted" label={t('prizes.undone')} />
        ) : (
          <Tag tone="coin" label={formatCoins(prize.amount)} />
        )}
        <AppText variant="caption" tone="muted">
          {formatDateTime(prize.createdAt)}
        </AppText>
      </View>
    </PersonRow>
  );
}

export function PrizesScreen({ navigation }) {
  const { t } = useTranslation();
  const canSetBudgets = useWritePermission('manageTeams');
  const budgets = usePrizeBudgets().data?.items ?? [];
  const prizesQuery = usePrizes();
  const budgetAction = {
    label: t('committees.title'),
    onPress: () => navigation.navigate('Committees'),
  };

  return (
    <ListScreen
      title={t('prizes.title')}
      subtitle={t('prizes.subtitle')}
      query={prizesQuery}
      empty={
        <StateMessage
          icon="gift-outline"
          tone="coin"
          title={t('prizes.emptyTitle')}
          message={t(budgets.length > 0 ? 'prizes.emptyMessage' : 'prizes.noBudgetMessage')}
          action={canSetBudgets && budgets.length === 0 ? budgetAction : null}
        />
      }
      renderItem={(prize) => <PrizeRow prize={prize} />}
    >
      {budgets.map((budget) => (
        <PrizeBudgetCard key={budget.id} title={budget.name} budget={budget} />
      ))}
      {prizesQuery.data?.items.length > 0 ? <Section title={t('prizes.winners')} /> : null}
    </ListScreen>
  );
}
