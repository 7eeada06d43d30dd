import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { IconBadge } from '../../../components/display/IconBadge';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { Card } from '../../../components/layout/Card';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Section } from '../../../components/layout/Section';
import { useComplianceItems } from '../compliance.hooks';
import { ComplianceRow } from '../components/ComplianceRow';

function getGroupName(item) {
  if (item.done) return 'done';
  return item.isOverdue ? 'overdue' : 'upcoming';
}

function ProgressCard({ items }) {
  const { t } = useTranslation();
  const doneCount = items.filter((item) => item.done).length;
  const overdueCount = items.filter((item) => item.isOverdue).length;
  const progressText = t('compliance.progress', { done: doneCount, total: items.length });
  const status =
    overdueCount > 0
      ? {
          icon: 'alert-circle',
          tone: 'danger',
          text: t('compliance.overdueTotal', { total: overdueCount }),
        }
      : { icon: 'shield-checkmark', tone: 'success', text: t('compliance.nothingOverdue') };

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={status.icon} tone={status.tone} size={52} />
        <View className="flex-1">
          <AppText variant="heading">{progressText}</AppText>
          <AppText variant="label" tone={status.tone}>
            {status.text}
          </AppText>
        </View>
      </View>
      <ProgressBar label={progressText} value={doneCount} max={items.length} />
    </Card>
  );
}

export function ComplianceScreen({ navigation }) {
  const { t } = useTranslation();
  const itemsQuery = useComplianceItems();
  const items = itemsQuery.data?.items ?? [];
  const addAction = {
    icon: 'add',
    label: t('compliance.add'),
    onPress: () => navigation.navigate('ComplianceForm'),
  };

  function renderItem(item, index) {
    const groupName = getGroupName(item);
    const row = <ComplianceRow item={item} />;
    const startsGroup = index === 0 || getGroupName(items[index - 1]) !== groupName;
    return startsGroup ? <Section title={t(`compliance.groups.${groupName}`)}>{row}</Section> : row;
  }

  return (
    <ListScreen
      title={t('compliance.title')}
      actions={<IconButton isPrimary {...addAction} />}
      query={itemsQuery}
      empty={
        <StateMessage
          icon="shield-checkmark-outline"
          title={t('compliance.emptyTitle')}
          message={t('compliance.emptyMessage')}
          action={addAction}
        />
      }
      renderItem={renderItem}
    >
      {items.length > 0 ? <ProgressCard items={items} /> : null}
    </ListScreen>
  );
}
