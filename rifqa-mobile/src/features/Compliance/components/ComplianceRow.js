import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { Tag } from '../../../components/display/Tag';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../services/formatters';
import { useSaveComplianceItem } from '../compliance.hooks';

const DUE_SOON_DAYS = 14;

function DueTag({ item }) {
  const { t } = useTranslation();
  if (item.done || item.daysLeft > DUE_SOON_DAYS) return null;
  return (
    <View className="mt-1.5">
      {item.isOverdue ? (
        <Tag
          tone="danger"
          icon="alert-circle"
          label={t('compliance.overdueBy', { count: -item.daysLeft })}
        />
      ) : (
        <Tag
          tone="coin"
          icon="time"
          label={
            item.daysLeft === 0
              ? t('compliance.dueToday')
              : t('compliance.dueIn', { count: item.daysLeft })
          }
        />
      )}
    </View>
  );
}

function DoneCheckbox({ item }) {
  const saveItem = useSaveComplianceItem(item.id);
  return (
    <Pressable
      role="checkbox"
      aria-label={item.title}
      aria-checked={item.done}
      disabled={saveItem.isPending}
      onPress={() => saveItem.mutate({ done: !item.done })}
      className={`h-12 w-12 items-center justify-center active:opacity-70 ${saveItem.isPending ? 'opacity-40' : ''}`}
    >
      <Icon
        name={item.done ? 'checkmark-circle' : 'ellipse-outline'}
        tone={item.done ? 'primary' : 'muted'}
        size={30}
      />
    </Pressable>
  );
}

export function ComplianceRow({ item }) {
  const navigation = useNavigation();
  const { formatDay, formatHijriDay } = useFormatters();
  return (
    <ListRow
      title={item.title}
      subtitle={`${formatDay(item.dueDate)}\n${formatHijriDay(item.dueDate)}`}
      action={<DoneCheckbox item={item} />}
      onPress={() => navigation.navigate('ComplianceForm', { itemId: item.id })}
    >
      <DueTag item={item} />
    </ListRow>
  );
}
