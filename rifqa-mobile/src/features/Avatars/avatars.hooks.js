import { useTranslation } from 'react-i18next';
import { updateAccount, usePerson } from '../../services/accountStore';
import { useApiMutation } from '../../services/api.hooks';

export function useSaveAvatar() {
  const { t } = useTranslation();
  const person = usePerson();
  return useApiMutation((api, avatar) => api.put('/me/avatar', avatar), {
    successMessage: t('avatars.saved'),
    onSuccess: (avatar) => updateAccount({ ...person, avatar }),
  });
}
