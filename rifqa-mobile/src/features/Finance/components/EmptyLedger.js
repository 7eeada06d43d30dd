import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { useAddEntryAction } from '../finance.hooks';

export function EmptyLedger() {
  const { t } = useTranslation();
  const addAction = useAddEntryAction();
  return (
    <StateMessage
      icon="cash-outline"
      title={t('finance.emptyTitle')}
      message={t('finance.emptyMessage')}
      action={addAction}
    />
  );
}
