import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { usePerson } from '../../services/accountStore';

export function LockedTabScreen({ title }) {
  const { t } = useTranslation();
  const { isHeld, role } = usePerson();
  return (
    <Screen title={title}>
      {isHeld ? (
        <StateMessage
          icon="phone-portrait-outline"
          tone="coin"
          title={t('navigation.heldTitle')}
          message={t(`navigation.heldMessage.${role}`)}
        />
      ) : (
        <StateMessage
          icon="lock-closed-outline"
          tone="muted"
          title={t('navigation.withdrawnTitle')}
          message={t('navigation.withdrawnMessage')}
        />
      )}
    </Screen>
  );
}
