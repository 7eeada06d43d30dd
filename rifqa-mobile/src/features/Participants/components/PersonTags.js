import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../../components/display/Tag';

const ROLE_TONES = { student: 'primary', supervisor: 'info', admin: 'coin' };

export function PersonTags({ person }) {
  const { t } = useTranslation();
  const revokedKey =
    person.role === 'admin' ? 'participants.admin.suspended' : 'participants.statuses.revoked';
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <Tag label={t(`roles.${person.role}`)} tone={ROLE_TONES[person.role]} />
      {person.teamName ? (
        <Tag label={person.teamName} tone="muted" dotColor={person.teamColor} />
      ) : null}
      {person.cardStatus === 'revoked' ? <Tag label={t(revokedKey)} tone="danger" /> : null}
    </View>
  );
}
