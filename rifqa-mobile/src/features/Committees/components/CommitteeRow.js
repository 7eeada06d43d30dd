import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toHalalas } from 'rifqa-core/Finance';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { IconBadge } from '../../../components/display/IconBadge';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Tag } from '../../../components/display/Tag';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../services/formatters';

export function CommitteeRow({ committee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRiyals } = useFormatters();
  const { spent, budgetMoney, isOverBudget, pendingCount } = committee;

  return (
    <Card
      className="gap-2"
      onPress={() => navigation.navigate('Committee', { committeeId: committee.id })}
    >
      <View className="flex-row items-center gap-3">
        <IconBadge icon="briefcase" />
        <AppText variant="strong" className="flex-1">
          {committee.name}
        </AppText>
        <Icon name="chevron-forward" tone="muted" size={18} />
      </View>
      <AppText variant="caption" tone="muted">
        {t('committees.spentOfBudget', {
          spent: formatRiyals(spent),
          budget: formatRiyals(budgetMoney),
        })}
      </AppText>
      <ProgressBar
        label={t('committees.spent')}
        value={toHalalas(spent)}
        max={toHalalas(budgetMoney)}
        tone={isOverBudget ? 'danger' : 'primary'}
      />
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Tag
          tone="muted"
          icon="people"
          label={t('committees.memberCount', { count: committee.memberCount })}
        />
        {pendingCount > 0 ? (
          <Tag tone="coin" label={t('committees.pendingTotal', { total: pendingCount })} />
        ) : null}
        {isOverBudget ? <Tag tone="danger" label={t('committees.overBudget')} /> : null}
      </View>
    </Card>
  );
}
