import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/display/IconBadge';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFineFormatter, useViolationTypes } from '../violations.hooks';

export function ViolationTypesScreen({ navigation }) {
  const { t } = useTranslation();
  const formatFine = useFineFormatter();
  const addAction = {
    icon: 'add',
    label: t('violationTypes.add'),
    onPress: () => navigation.navigate('ViolationTypeForm'),
  };

  return (
    <ListScreen
      title={t('violationTypes.title')}
      subtitle={t('violationTypes.subtitle')}
      actions={<IconButton isPrimary {...addAction} />}
      query={useViolationTypes()}
      empty={
        <StateMessage
          icon="hand-left-outline"
          title={t('violationTypes.emptyTitle')}
          message={t('violationTypes.emptyMessage')}
          action={addAction}
        />
      }
      renderItem={(type) => (
        <ListRow
          title={type.name}
          subtitle={formatFine(type)}
          leading={<IconBadge icon="hand-left" tone="danger" />}
          onPress={() => navigation.navigate('ViolationTypeForm', { violationTypeId: type.id })}
        />
      )}
    />
  );
}
