import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge } from '../../../components/display/IconBadge';
import { Tag } from '../../../components/display/Tag';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../services/formatters';

const KIND_STYLES = {
  meeting: { icon: 'people', tone: 'primary' },
  decision: { icon: 'ribbon', tone: 'coin' },
};

export function GovernanceRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const decisionCount = item.decisions?.length ?? 0;

  return (
    <ListRow
      title={item.title}
      subtitle={`${t(`governance.kinds.${item.kind}`)} · ${formatDay(item.date, 'd MMM yyyy')}`}
      leading={<IconBadge {...KIND_STYLES[item.kind]} />}
      onPress={() => navigation.push('GovernanceItem', { itemId: item.id })}
    >
      <View className="mt-1.5 flex-row flex-wrap gap-1.5">
        {item.isPublished ? (
          <Tag tone="success" icon="globe-outline" label={t('governance.published')} />
        ) : (
          <Tag tone="muted" icon="lock-closed" label={t('governance.internal')} />
        )}
        {decisionCount > 0 ? (
          <Tag tone="coin" label={t('governance.decisionCount', { count: decisionCount })} />
        ) : null}
        {item.docUrl ? null : <Tag tone="muted" label={t('governance.noDocument')} />}
      </View>
    </ListRow>
  );
}
