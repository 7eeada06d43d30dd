import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { grantSchema } from 'rifqa-core/Allowance';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { TextField } from '../../../components/forms/fields';
import { submitForm, useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { isolateLtr, useFormatters } from '../../../services/formatters';
import { MoneyOfflineBanner } from '../../Bank/components/MoneyOfflineBanner';
import { getRemaining, useAllowance, useGrantCoins } from '../allowance.hooks';

const PRESET_AMOUNTS = [5, 10, 20, 50];

function PresetAmountButton({ amount, disabled, onPress }) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  return (
    <Pressable
      role="button"
      aria-label={t('allowance.grant.preset', { coins: formatCoins(amount) })}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-[72px] flex-1 items-center justify-center rounded-card border border-coin/30 bg-coin-soft active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <AppText variant="title" tone="coin" align="center">
        {isolateLtr(`+${amount}`)}
      </AppText>
    </Pressable>
  );
}

/** Renders inside a Sheet. A preset amount is granted with one tap. */
export function GrantCoinsForm({ student, onDone }) {
  const { t } = useTranslation();
  const { formatCoins } = useFormatters();
  const { data: allowance } = useAllowance();
  const { grantCoins, isPending, isDisabled } = useGrantCoins(student, () => onDone());
  const form = useSchemaForm({
    schema: grantSchema,
    defaultValues: { personId: student.id, amount: '', note: '' },
    onSubmit: (body) => grantCoins(body),
  });

  function grantPresetAmount(amount) {
    form.setFieldValue('amount', String(amount));
    submitForm(form);
  }

  return (
    <View className="gap-4">
      <MoneyOfflineBanner />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label">{t('allowance.grant.presetHint')}</AppText>
        {allowance ? (
          <Tag
            tone="muted"
            label={t('allowance.grant.remaining', {
              coins: formatCoins(getRemaining(allowance.coinLimit, allowance.coinsUsed)),
            })}
          />
        ) : null}
      </View>
      <View className="flex-row gap-2">
        {PRESET_AMOUNTS.map((amount) => (
          <PresetAmountButton
            key={amount}
            amount={amount}
            disabled={isDisabled || isPending}
            onPress={() => grantPresetAmount(amount)}
          />
        ))}
      </View>
      <View className="flex-row gap-3">
        <TextField
          form={form}
          name="amount"
          kind="integer"
          label={t('allowance.grant.amount')}
          className="flex-[2]"
        />
        <TextField form={form} name="note" label={t('allowance.grant.note')} className="flex-[3]" />
      </View>
      <SubmitButton
        form={form}
        icon="gift"
        label={t('allowance.grant.submit')}
        disabled={isDisabled}
      />
    </View>
  );
}
