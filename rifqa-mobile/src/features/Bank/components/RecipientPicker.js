import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recipientLookupSchema } from 'rifqa-core/Bank';
import { readCardNumber } from 'rifqa-core/Card';
import { AppText } from '../../../components/display/AppText';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { TextField } from '../../../components/forms/fields';
import { SearchInput } from '../../../components/forms/Input';
import { submitForm, useSchemaForm } from '../../../components/forms/schemaForm';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { QrScanner } from '../../../components/scanner/QrScanner';
import { playHaptic } from '../../../services/haptics';
import { useDebouncedValue } from '../../../services/time.hooks';
import { showToast } from '../../../services/toast';
import { PersonRow } from '../../Participants/components/PersonRow';
import { useClassmates, useRecipientLookup } from '../bank.hooks';

function NameSearch({ onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const classmatesQuery = useClassmates(useDebouncedValue(searchText));
  return (
    <>
      <SearchInput
        label={t('bank.transfer.search')}
        maxLength={60}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={classmatesQuery}>
        {({ items }) =>
          items.length > 0 ? (
            <View className="gap-2.5">
              {items.map((student) => (
                <PersonRow key={student.id} person={student} onPress={() => onSelect(student)} />
              ))}
            </View>
          ) : (
            <StateMessage
              icon="search-outline"
              tone="muted"
              title={t('bank.transfer.noMatchTitle')}
              message={t('bank.transfer.noMatchMessage')}
            />
          )
        }
      </QueryView>
    </>
  );
}

function CardEntry({ onSelect }) {
  const { t } = useTranslation();
  const lookup = useRecipientLookup(onSelect);
  const form = useSchemaForm({
    schema: recipientLookupSchema,
    defaultValues: { cardCode: '' },
    onSubmit: (body) => lookup.mutateAsync(body),
  });
  return (
    <>
      <TextField
        autoFocus
        form={form}
        name="cardCode"
        kind="code"
        label={t('bank.transfer.cardCode')}
        hint={t('bank.transfer.cardHint')}
        returnKeyType="search"
        onSubmitEditing={() => submitForm(form)}
      />
      <SubmitButton form={form} icon="search" label={t('bank.transfer.find')} />
    </>
  );
}

function CardScan({ onSelect }) {
  const { t } = useTranslation();
  const lookup = useRecipientLookup(onSelect);

  function handleScan(qrText) {
    const cardNumber = readCardNumber(qrText);
    playHaptic(cardNumber ? 'success' : 'error');
    if (cardNumber) lookup.mutate({ cardCode: cardNumber });
    else showToast(t('bank.transfer.notACard'), 'danger');
  }

  return (
    <>
      <QrScanner
        onScan={handleScan}
        isPaused={lookup.isPending}
        deniedMessage={t('bank.transfer.cameraDenied')}
      />
      <AppText tone="muted" align="center">
        {t('bank.transfer.scanHint')}
      </AppText>
    </>
  );
}

const METHOD_COMPONENTS = { name: NameSearch, card: CardEntry, scan: CardScan };

export function RecipientPicker({ onSelect }) {
  const { t } = useTranslation();
  const [method, setMethod] = useState('name');
  const MethodComponent = METHOD_COMPONENTS[method];
  const options = Object.keys(METHOD_COMPONENTS).map((value) => ({
    value,
    label: t(`bank.transfer.methods.${value}`),
  }));
  return (
    <>
      <SegmentedTabs options={options} value={method} onChange={setMethod} />
      <MethodComponent onSelect={onSelect} />
    </>
  );
}
