import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LEDGER_DIRECTIONS } from 'rifqa-core/Finance';
import { IconButton } from '../../../components/forms/IconButton';
import { PillGroup } from '../../../components/forms/PillGroup';
import { ListScreen } from '../../../components/layout/ListScreen';
import { EmptyLedger } from '../components/EmptyLedger';
import { LedgerEntryRow } from '../components/LedgerEntryRow';
import { useLedgerEntries } from '../finance.hooks';

export function LedgerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const period = route.params.period === 'all' ? 'all' : 'season';
  const [direction, setDirection] = useState(undefined);
  const entriesQuery = useLedgerEntries({ period, direction });
  const directionOptions = [
    { value: undefined, label: t('common.all') },
    ...LEDGER_DIRECTIONS.map((value) => ({ value, label: t(`finance.totals.${value}`) })),
  ];

  return (
    <ListScreen
      title={t('finance.ledger')}
      subtitle={t(`finance.periods.${period}`)}
      actions={
        <IconButton
          isPrimary
          icon="add"
          label={t('finance.add')}
          onPress={() => navigation.navigate('LedgerEntryForm')}
        />
      }
      query={entriesQuery}
      empty={<EmptyLedger />}
      renderItem={(entry) => <LedgerEntryRow entry={entry} />}
    >
      <PillGroup
        label={t('finance.direction')}
        options={directionOptions}
        value={direction}
        onChange={setDirection}
      />
    </ListScreen>
  );
}
