import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LEDGER_DIRECTIONS } from 'rifqa-core/Finance';
import { PillGroup } from '../../../components/forms/PillGroup';
import { ListScreen } from '../../../components/layout/ListScreen';
import { AddEntryButton } from '../components/AddEntryButton';
import { EmptyLedger } from '../components/EmptyLedger';
import { LedgerEntryRow } from '../components/LedgerEntryRow';
import { useLedgerEntries } from '../finance.hooks';

export function LedgerScreen({ route }) {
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
      actions={<AddEntryButton />}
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
