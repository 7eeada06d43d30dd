import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearchText } from 'rifqa-core';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { SearchInput } from '../../../components/forms/Input';
import { PillGroup } from '../../../components/forms/PillGroup';
import { ListScreen } from '../../../components/layout/ListScreen';
import { GovernanceRow } from '../components/GovernanceRow';
import { useGovernanceItems } from '../governance.hooks';

export function GovernanceScreen({ navigation }) {
  const { t } = useTranslation();
  const itemsQuery = useGovernanceItems();
  const [kind, setKind] = useState(null);
  const [searchText, setSearchText] = useState('');
  const isListed = (item) =>
    (kind === null || item.kind === kind) && matchesSearchText(item.title, searchText);
  const addAction = {
    icon: 'add',
    label: t('governance.add'),
    onPress: () => navigation.navigate('GovernanceForm'),
  };
  const kindOptions = [
    { value: null, label: t('common.all') },
    { value: 'meeting', label: t('governance.meetings') },
    { value: 'decision', label: t('governance.decisions') },
  ];

  return (
    <ListScreen
      title={t('governance.title')}
      actions={<IconButton isPrimary {...addAction} />}
      query={itemsQuery}
      items={itemsQuery.data?.items.filter(isListed)}
      empty={
        searchText ? (
          <StateMessage icon="search-outline" tone="muted" title={t('governance.noMatch')} />
        ) : (
          <StateMessage
            icon="library-outline"
            title={t('governance.emptyTitle')}
            message={t('governance.emptyMessage')}
            action={addAction}
          />
        )
      }
      renderItem={(item) => <GovernanceRow item={item} />}
    >
      <SearchInput label={t('governance.search')} value={searchText} onChangeText={setSearchText} />
      <PillGroup
        label={t('governance.kind')}
        options={kindOptions}
        value={kind}
        onChange={setKind}
      />
    </ListScreen>
  );
}
