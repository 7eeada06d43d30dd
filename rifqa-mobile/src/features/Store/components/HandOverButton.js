import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/forms/Button';
import { useHandOverOrder } from '../orderActions';

export function HandOverButton({ order, ...buttonProps }) {
  const { t } = useTranslation();
  const { handOverOrder, isPending, isDisabled } = useHandOverOrder(order);
  return (
    <Button
      label={t('orders.handOver')}
      isBusy={isPending}
      disabled={isDisabled}
      onPress={handOverOrder}
      {...buttonProps}
    />
  );
}
