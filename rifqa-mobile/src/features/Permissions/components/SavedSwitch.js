import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { useIsOnline } from '../../../services/connectivity';

/**
 * A switch that saves at once by passing its new value to `mutation`.
 * With `offWarning` (`{ title, message }`), turning it off asks first.
 */
export function SavedSwitch({ value, mutation, offWarning, disabled = false, ...rowProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  async function saveValue(isOn) {
    if (mutation.isPending) return;
    if (!isOn && offWarning) {
      const options = { confirmLabel: t('permissions.turnOff'), icon: 'warning', tone: 'danger' };
      if (!(await confirmAction({ ...offWarning, ...options }))) return;
    }
    mutation.mutate(isOn);
  }

  return (
    <SwitchRow
      {...rowProps}
      value={mutation.isPending ? mutation.variables : value}
      disabled={disabled || !isOnline}
      onChange={saveValue}
    />
  );
}
