import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useCommittees } from '../committees.hooks';
import { CommitteeRow } from '../components/CommitteeRow';

export function CommitteesScreen({ navigation }) {
  const { t } = useTranslation();
  const isSeasonWritable = useIsSeasonWritable();
  const committeesQuery = useCommittees();
  const addAction = {
    icon: 'add',
    label: t('committees.add'),
    onPress: () => navigation.navigate('CommitteeForm'),
  };

  return (
    <ListScreen
      title={t('committees.title')}
      actions={isSeasonWritable ? <IconButton isPrimary {...addAction} /> : null}
      query={committeesQuery}
      empty={
        <StateMessage
          icon="briefcase-outline"
          title={t('committees.emptyTitle')}
          message={t('committees.emptyMessage')}
          action={isSeasonWritable ? addAction : null}
        />
      }
      renderItem={(committee) => <CommitteeRow committee={committee} />}
    />
  );
}
