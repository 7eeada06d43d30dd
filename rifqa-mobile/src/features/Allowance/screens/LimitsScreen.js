import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { IconBadge } from '../../../components/display/IconBadge';
import { Tag } from '../../../components/display/Tag';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { ListRow } from '../../../components/layout/ListRow';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable, useWritePermission } from '../../../services/seasonStatus';
import { useSeason } from '../../Seasons/seasons.hooks';
import { useAllowances } from '../allowance.hooks';

/** Returns a function that translates `allowance.limits.<key>` with a coin and a point amount. */
function useAmountsText() {
  const { t } = useTranslation();
  const { formatCoins, formatPoints } = useFormatters();
  return (key, coins, points) =>
    t(`allowance.limits.${key}`, { coins: formatCoins(coins), points: formatPoints(points) });
}

function SupervisorRow({ allowance, onPress }) {
  const { t } = useTranslation();
  const describeAmounts = useAmountsText();
  const { saleCap, fineCap } = allowance;
  const tags = [
    allowance.cardStatus === 'revoked' && { tone: 'danger', label: t('allowance.limits.revoked') },
    !allowance.isDefault && { tone: 'info', label: t('allowance.limits.custom') },
    saleCap !== null && {
      tone: 'muted',
      label: t('allowance.limits.saleCapTag', { cap: saleCap }),
    },
    fineCap !== null && {
      tone: 'muted',
      label: t('allowance.limits.fineCapTag', { cap: fineCap }),
    },
  ].filter(Boolean);

  return (
    <ListRow
      title={allowance.displayName}
      leading={<AvatarPortrait avatar={allowance.avatar} />}
      onPress={onPress}
    >
      <AppText variant="caption">
        {describeAmounts('perDay', allowance.coinLimit, allowance.pointLimit)}
      </AppText>
      <AppText variant="caption" tone="muted">
        {describeAmounts('usedToday', allowance.coinsUsed, allowance.pointsUsed)}
      </AppText>
      {tags.length > 0 ? (
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
      ) : null}
    </ListRow>
  );
}

export function LimitsScreen({ navigation }) {
  const { t } = useTranslation();
  const describeAmounts = useAmountsText();
  const isSeasonWritable = useIsSeasonWritable();
  const canAddPeople = useWritePermission('managePeople');
  const { data: season } = useSeason();
  const allowancesQuery = useAllowances();
  const addSupervisorAction = {
    icon: 'add',
    label: t('overview.steps.supervisorCount'),
    onPress: () => navigation.navigate('ParticipantForm', { role: 'supervisor' }),
  };
  const createEditHandler = (screenName, params) =>
    isSeasonWritable ? () => navigation.navigate(screenName, params) : undefined;

  return (
    <ListScreen
      title={t('allowance.limits.title')}
      query={allowancesQuery}
      renderItem={(allowance) => (
        <SupervisorRow
          allowance={allowance}
          onPress={createEditHandler('SupervisorLimits', { personId: allowance.id })}
        />
      )}
      empty={
        <StateMessage
          icon="options-outline"
          title={t('allowance.limits.emptyTitle')}
          message={t('allowance.limits.emptyMessage')}
          action={canAddPeople ? addSupervisorAction : null}
        />
      }
    >
      {season ? (
        <>
          <ListRow
            title={t('allowance.limits.defaultTitle')}
            subtitle={describeAmounts('perDay', season.defaultCoinLimit, season.defaultPointLimit)}
            leading={<IconBadge icon="speedometer" />}
            onPress={createEditHandler('DefaultLimits')}
          />
          <Section title={t('allowance.limits.supervisors')} />
        </>
      ) : null}
    </ListScreen>
  );
}
