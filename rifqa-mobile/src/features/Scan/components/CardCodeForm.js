import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cardEntrySchema } from 'rifqa-core/Scan';
import { BoundField } from '../../../components/forms/BoundField';
import { Input } from '../../../components/forms/Input';
import { submitForm, useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';

/** The manual field. `onSubmit({ cardCode })` resolves to true when the card was found. */
export function CardCodeForm({ onSubmit }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: cardEntrySchema,
    defaultValues: { cardCode: '' },
    async onSubmit(card) {
      if (await onSubmit(card)) form.reset();
    },
  });

  return (
    <BoundField form={form} name="cardCode" label={t('scan.cardCode')}>
      {({ value, onChange, hasError }) => (
        <View className="flex-row gap-2">
          <View className="flex-1">
            <Input
              kind="code"
              icon="keypad-outline"
              label={t('scan.cardCode')}
              enterKeyHint="search"
              value={value}
              hasError={hasError}
              onChangeText={onChange}
              onSubmitEditing={() => submitForm(form)}
            />
          </View>
          <SubmitButton form={form} label={t('scan.findCard')} />
        </View>
      )}
    </BoundField>
  );
}
