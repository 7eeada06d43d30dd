import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { usePhonePolicy, useSetPhonePolicy } from '../permissions.hooks';
import { SavedSwitch } from './SavedSwitch';

export function PhonePolicyCard() {
  const { t } = useTranslation();
  const { data: policy } = usePhonePolicy();
  const setPolicy = useSetPhonePolicy();
  if (!policy) return null;
  return (
    <Card>
      <SavedSwitch
        label={t('permissions.phonePolicy.label')}
        hint={t('permissions.phonePolicy.hint')}
        value={policy.requiresPhoneApproval}
        mutation={setPolicy}
        offWarning={{
          title: t('permissions.phonePolicy.offTitle'),
          message: t('permissions.phonePolicy.offMessage'),
        }}
      />
    </Card>
  );
}
