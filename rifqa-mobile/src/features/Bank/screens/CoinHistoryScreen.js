import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { FilterPills } from '../../../components/forms/FilterPills';
import { IconButton } from '../../../components/forms/IconButton';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { ListScreen } from '../../../components/layout/ListScreen';
import { usePerson } from '../../../services/accountStore';
import { PersonPickerSheet } from '../../Participants/components/PersonPickerSheet';
import { useSeasonTxns } from '../bank.hooks';
import { TxnRow } from '../components/TxnRow';
import { TxnSheet } from '../components/TxnSheet';

// In the order in which staff need them.
const FILTER_KINDS = ['grant', 'counter', 'fine', 'transfer', 'purchase', 'salary', 'refund'];

const getOwnerName = (txn, ownerId) => (txn.toId === ownerId ? txn.toName : txn.fromName);

export function CoinHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const personId = route.params?.personId;
  const [scope, setScope] = useState(usePerson().role === 'admin' ? 'everyone' : 'mine');
  const [kind, setKind] = useState(null);
  const [openTxnId, setOpenTxnId] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isByCaller = !personId && scope === 'mine';
  const txnsQuery = useSeasonTxns({ personId, kind, isByCaller });
  const txns = txnsQuery.data?.items ?? [];
  const openTxn = txns.find((txn) => txn.id === openTxnId);

  function selectStudent(student) {
    setIsPickerOpen(false);
    navigation.setParams({ personId: student?.id });
  }

  function clearFilters() {
    setScope('everyone');
    setKind(null);
    selectStudent(null);
  }

  const scopeOptions = ['mine', 'everyone'].map((value) => ({
    value,
    label: t(`bank.history.${value}`),
  }));
  const kindOptions = [
    { value: null, label: t('common.all') },
    ...FILTER_KINDS.map((value) => ({ value, label: t(`bank.history.kinds.${value}`) })),
  ];
  const studentAction = personId
    ? { icon: 'close', label: t('bank.history.clearStudent'), onPress: () => selectStudent(null) }
    : {
        icon: 'search',
        label: t('bank.history.chooseStudent'),
        onPress: () => setIsPickerOpen(true),
      };
  const isFiltered = Boolean(personId || kind || isByCaller);

  return (
    <>
      <ListScreen
        title={t('bank.history.title')}
        subtitle={personId && txns[0] ? getOwnerName(txns[0], personId) : null}
        actions={<IconButton {...studentAction} />}
        query={txnsQuery}
        renderItem={(txn) => (
          <TxnRow txn={txn} ownerId={personId} onPress={() => setOpenTxnId(txn.id)} />
        )}
        empty={
          <StateMessage
            icon="receipt-outline"
            title={t('bank.history.emptyTitle')}
            message={t('bank.history.emptyMessage')}
            action={
              isFiltered ? { label: t('bank.history.clearFilters'), onPress: clearFilters } : null
            }
          />
        }
      >
        {personId ? null : (
          <SegmentedTabs options={scopeOptions} value={scope} onChange={setScope} />
        )}
        <FilterPills
          label={t('bank.history.kindFilter')}
          options={kindOptions}
          value={kind}
          onChange={setKind}
        />
      </ListScreen>
      {openTxn ? <TxnSheet txn={openTxn} onClose={() => setOpenTxnId(null)} /> : null}
      {isPickerOpen ? (
        <PersonPickerSheet
          title={t('bank.history.chooseStudent')}
          onSelect={selectStudent}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}
