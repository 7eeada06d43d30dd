import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { ListScreen } from '../../../components/layout/ListScreen';
import { ViolationRow } from '../components/ViolationRow';
import { useOwnViolations } from '../violations.hooks';

export function MyViolationsScreen() {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('violations.ownTitle')}
      query={useOwnViolations()}
      empty={
        <StateMessage
          icon="shield-checkmark-outline"
          tone="success"
          title={t('violations.emptyTitle')}
          message={t('violations.ownEmptyMessage')}
        />
      }
      renderItem={(violation) => <ViolationRow violation={violation} />}
    />
  );
}
