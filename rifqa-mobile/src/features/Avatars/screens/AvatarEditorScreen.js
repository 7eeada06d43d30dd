import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AVATAR_MODEL_NAMES, avatarSchema, completeAvatar } from 'rifqa-core/Avatars';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { usePerson } from '../../../services/accountStore';
import { useSaveAvatar } from '../avatars.hooks';
import { AvatarStage } from '../components/AvatarStage';
import { CharacterPicker } from '../components/CharacterPicker';
import { ColorPicker } from '../components/ColorPicker';

export function AvatarEditorScreen({ navigation }) {
  const { t } = useTranslation();
  const savedAvatar = completeAvatar(usePerson().avatar);
  const saveAvatar = useSaveAvatar();
  // Each character keeps its colours while the user tries the others.
  const [draftsByModel, setDraftsByModel] = useState({ [savedAvatar.model]: savedAvatar });
  const form = useSchemaForm({
    schema: avatarSchema,
    defaultValues: savedAvatar,
    async onSubmit(body) {
      await saveAvatar.mutateAsync(body);
      navigation.goBack();
    },
  });
  const avatar = useStore(form.store, (state) => state.values);

  function changeAvatar(draft) {
    setDraftsByModel({ ...draftsByModel, [draft.model]: draft });
    form.setFieldValue('model', draft.model);
    form.setFieldValue('colors', draft.colors);
  }

  const header = (
    <View className="gap-3">
      <ScreenHeader
        hasBackButton
        title={t('avatars.title')}
        subtitle={t(`avatars.models.${avatar.model}.name`)}
      />
      <AvatarStage avatar={avatar} />
    </View>
  );

  return (
    <FormScreen form={form} header={header}>
      <CharacterPicker
        avatars={AVATAR_MODEL_NAMES.map(
          (model) => draftsByModel[model] ?? completeAvatar({ model }),
        )}
        selectedModel={avatar.model}
        onSelect={changeAvatar}
      />
      <ColorPicker avatar={avatar} onChange={changeAvatar} />
    </FormScreen>
  );
}
