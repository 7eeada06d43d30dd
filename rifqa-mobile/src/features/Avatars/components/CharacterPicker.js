import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { PictureOption } from '../../../components/forms/PictureOption';

export function CharacterPicker({ avatars, selectedModel, onSelect }) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('avatars.character')}
      className="flex-row flex-wrap gap-y-1"
    >
      {avatars.map((avatar) => (
        <View key={avatar.model} className="w-1/5 items-center">
          <PictureOption
            label={t(`avatars.models.${avatar.model}.name`)}
            isSelected={avatar.model === selectedModel}
            onPress={() => onSelect(avatar)}
          >
            <AvatarPortrait avatar={avatar} size={54} />
          </PictureOption>
        </View>
      ))}
    </View>
  );
}
