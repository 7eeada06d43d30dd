import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import {
  LEDGER_CATEGORIES,
  LEDGER_DIRECTIONS,
  LEDGER_FUNDS,
  ledgerEntrySchema,
} from 'rifqa-core/Finance';
import { ChoiceField, DayField, TextField } from '../../../components/forms/fields';
import { DocumentField } from '../../../components/forms/fileFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { useFormatters } from '../../../services/formatters';
import { useAddLedgerEntry } from '../finance.hooks';

export function LedgerEntryFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { getDay } = useFormatters();
  const addEntry = useAddLedgerEntry();
  const form = useSchemaForm({
    schema: ledgerEntrySchema,
    defaultValues: {
      direction: 'income',
      amount: '',
      description: '',
      category: '',
      fund: 'unrestricted',
      date: getDay(new Date()),
      document: null,
    },
    async onSubmit(entry, { document }) {
      await addEntry.mutateAsync({ ...entry, document });
      navigation.goBack();
    },
  });
  const direction = useStore(form.store, (state) => state.values.direction);
  const toOptions = (values, group) =>
    values.map((value) => ({ value, label: t(`finance.${group}.${value}`) }));

  function changeDirection(newDirection) {
    if (newDirection === direction) return;
    form.setFieldValue('direction', newDirection);
    form.setFieldValue('category', '');
  }

  return (
    <FormScreen form={form} title={t('finance.add')} subtitle={t('finance.appendOnlyHint')}>
      <SegmentedTabs
        options={toOptions(LEDGER_DIRECTIONS, 'directions')}
        value={direction}
        onChange={changeDirection}
      />
      <TextField form={form} name="amount" kind="decimal" label={t('finance.amount')} />
      <TextField form={form} name="description" label={t('finance.description')} />
      <ChoiceField
        form={form}
        name="category"
        label={t('finance.category')}
        options={toOptions(LEDGER_CATEGORIES[direction], 'categories')}
      />
      <ChoiceField
        form={form}
        name="fund"
        label={t('finance.fund')}
        hint={(fund) => t(`finance.fundHints.${fund}`)}
        options={toOptions(LEDGER_FUNDS, 'funds')}
      />
      <DayField form={form} name="date" label={t('finance.date')} />
      <DocumentField
        form={form}
        name="document"
        label={t('files.document')}
        hint={t('files.documentHint')}
      />
    </FormScreen>
  );
}
