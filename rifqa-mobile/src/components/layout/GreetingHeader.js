import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePerson } from '../../services/accountStore';
import { AppText } from '../display/AppText';
import { AvatarPortrait } from '../display/AvatarPortrait';
import { Tag } from '../display/Tag';

const LONG_NAME_LENGTH = 20;

/** The header of a home screen. Pass it as a Screen's `header`. */
export function GreetingHeader({ actions }) {
  const { t } = useTranslation();
  const person = usePerson();
  const nameVariant = person.displayName.length > LONG_NAME_LENGTH ? 'heading' : 'title';
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="caption" tone="muted">
            {t('common.greeting')}
          </AppText>
          <Tag label={t(`roles.${person.role}`)} />
        </View>
        <AppText role="heading" variant={nameVariant} numberOfLines={2}>
          {person.displayName}
        </AppText>
      </View>
      {actions ?? <AvatarPortrait avatar={person.avatar} size={52} />}
    </View>
  );
}
