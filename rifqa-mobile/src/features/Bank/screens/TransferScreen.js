import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TRANSFER_COINS, quoteTransfer, transferAmountSchema } from 'rifqa-core/Bank';
import { Banner } from '../../../components/feedback/Banner';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { QueryView } from '../../../components/feedback/QueryView';
import { FormScreen } from '../../../components/forms/FormScreen';
import { IconButton } from '../../../components/forms/IconButton';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SuggestedTextField } from '../../../components/forms/SuggestedTextField';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { useFormatters } from '../../../services/formatters';
import { PersonRow } from '../../Participants/components/PersonRow';
import { useTransferCoins, useWallet } from '../bank.hooks';
import { MoneyOfflineBanner } from '../components/MoneyOfflineBanner';
import { RecipientPicker } from '../components/RecipientPicker';
import { TransferBreakdown } from '../components/TransferBreakdown';

const SUGGESTED_AMOUNTS = ['5', '10', '20', '50'];

function TransferForm({ recipient, wallet, onChangeRecipient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCoins } = useFormatters();
  const { transferCoins, isDisabled } = useTransferCoins(recipient, () => {
    // The user may have left while the request was being retried.
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Bank' });
  });

  async function confirmTransfer({ amount }) {
    const confirmedQuote = quoteTransfer(amount, wallet);
    const isConfirmed = await confirmAction({
      title: t('bank.transfer.confirmTitle', { coins: formatCoins(amount) }),
      confirmLabel: t('bank.transfer.send'),
      icon: 'send',
      content: (
        <>
          <PersonRow person={recipient} />
          <TransferBreakdown quote={confirmedQuote} />
        </>
      ),
    });
    if (isConfirmed) await transferCoins(confirmedQuote);
  }

  const form = useSchemaForm({
    schema: transferAmountSchema,
    defaultValues: { amount: '' },
    onSubmit: confirmTransfer,
  });
  const validAmount = useStore(
    form.store,
    (state) => transferAmountSchema.safeParse(state.values).data?.amount,
  );
  const quote = quoteTransfer(validAmount ?? 0, wallet);
  const isAffordable = quote.balanceAfter >= 0;

  return (
    <FormScreen
      form={form}
      title={t('bank.transfer.title')}
      submitLabel={t('bank.transfer.continue')}
      isSubmitDisabled={isDisabled || !isAffordable}
    >
      <PersonRow
        person={recipient}
        action={
          <IconButton
            icon="create-outline"
            label={t('bank.transfer.change')}
            onPress={onChangeRecipient}
          />
        }
      />
      <SuggestedTextField
        form={form}
        name="amount"
        kind="integer"
        label={t('bank.transfer.amount')}
        hint={t('bank.transfer.amountHint', {
          max: MAX_TRANSFER_COINS,
          coins: formatCoins(wallet.balance),
        })}
        suggestions={SUGGESTED_AMOUNTS}
      />
      {isAffordable ? null : (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('refusals.INSUFFICIENT_BALANCE')}
          message={t('bank.transfer.shortfall', { coins: formatCoins(-quote.balanceAfter) })}
        />
      )}
      <MoneyOfflineBanner />
      <Card>
        <TransferBreakdown quote={quote} />
      </Card>
    </FormScreen>
  );
}

export function TransferScreen() {
  const { t } = useTranslation();
  const walletQuery = useWallet();
  const [recipient, setRecipient] = useState(null);

  if (recipient) {
    return (
      <TransferForm
        recipient={recipient}
        wallet={walletQuery.data}
        onChangeRecipient={() => setRecipient(null)}
      />
    );
  }
  return (
    <Screen title={t('bank.transfer.title')} subtitle={t('bank.transfer.chooseRecipient')}>
      <QueryView query={walletQuery}>{() => <RecipientPicker onSelect={setRecipient} />}</QueryView>
    </Screen>
  );
}
