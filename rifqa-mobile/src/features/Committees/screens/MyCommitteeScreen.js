import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/forms/Button';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { usePerson } from '../../../services/accountStore';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useMyCommittee } from '../committees.hooks';
import { CommitteeView } from '../components/CommitteeView';

export function MyCommitteeScreen({ navigation }) {
  const { t } = useTranslation();
  const { committeeId } = usePerson();
  const isSeasonWritable = useIsSeasonWritable();
  const committeeQuery = useMyCommittee();
  const addButton = (
    <Button
      icon="add"
      label={t('expenses.add')}
      onPress={() => navigation.navigate('ExpenseForm')}
    />
  );

  return (
    <RecordLoader
      title={t('committees.mine')}
      query={committeeQuery}
      id={committeeQuery.data?.id ?? committeeId}
    >
      {(committee) => (
        <CommitteeView
          committee={committee}
          subtitle={t('committees.mine')}
          footer={isSeasonWritable ? addButton : null}
        />
      )}
    </RecordLoader>
  );
}
