import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { IconBadge } from '../../../components/display/IconBadge';
import { Tag } from '../../../components/display/Tag';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../services/formatters';

const isScalar = (value) => typeof value === 'number' || typeof value === 'string';

/** Returns Tag props for changed abilities, and for each value that has an `audit.details` text. */
function listDetailTags(details, i18n) {
  const describeAbilities = (key, tone) =>
    (details[key] ?? []).map((ability) => ({
      tone,
      label: i18n.t(`audit.${key}`, { ability: i18n.t(`permissions.abilities.${ability}`) }),
    }));
  return [
    ...describeAbilities('grantedAbilities', 'success'),
    ...describeAbilities('withdrawnAbilities', 'danger'),
    ...Object.entries(details)
      .filter(([key, value]) => isScalar(value) && i18n.exists(`audit.details.${key}`))
      .map(([key, value]) => ({ tone: 'muted', label: i18n.t(`audit.details.${key}`, { value }) })),
  ];
}

export function AuditEntryRow({ entry }) {
  const { t, i18n } = useTranslation();
  const { formatTime } = useFormatters();
  const subject = [entry.personName, entry.details.label].filter(Boolean).join(' · ');
  const tags = listDetailTags(entry.details, i18n);

  return (
    <Card accessible className="flex-row gap-3">
      {entry.actorId ? (
        <AvatarPortrait avatar={entry.actorAvatar} size={40} />
      ) : (
        <IconBadge icon="server" tone="muted" size={40} />
      )}
      <View className="flex-1">
        <View className="flex-row gap-2">
          <AppText variant="caption" tone="muted" className="flex-1">
            {entry.actorName ?? t('audit.system')}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatTime(entry.createdAt)}
          </AppText>
        </View>
        <AppText variant="strong">{t(`auditActions.${entry.action}`)}</AppText>
        {subject ? (
          <AppText variant="label" tone="primary">
            {subject}
          </AppText>
        ) : null}
        {tags.length > 0 ? (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </View>
        ) : null}
      </View>
    </Card>
  );
}
