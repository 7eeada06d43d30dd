import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { isolateLtr } from '../../../services/formatters';
import { PersonTags } from './PersonTags';

function DetailLine({ icon, text }) {
  return (
    <View className="flex-row items-center gap-3 border-t border-border pt-2.5">
      <Icon name={icon} tone="muted" size={18} />
      <AppText selectable className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

export function PersonSummary({ person }) {
  const { t } = useTranslation();
  const { committeeName, committeeRole, phone, email } = person;
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-4 pb-1">
        <AvatarPortrait avatar={person.avatar} size={72} />
        <View className="flex-1">
          <AppText variant="heading">{person.displayName}</AppText>
          <PersonTags person={person} />
        </View>
      </View>
      {committeeName ? (
        <DetailLine
          icon="briefcase-outline"
          text={`${t(`participants.committeeRoles.${committeeRole}`)} · ${committeeName}`}
        />
      ) : null}
      {phone ? <DetailLine icon="call-outline" text={isolateLtr(phone)} /> : null}
      {email ? <DetailLine icon="mail-outline" text={isolateLtr(email)} /> : null}
    </Card>
  );
}
