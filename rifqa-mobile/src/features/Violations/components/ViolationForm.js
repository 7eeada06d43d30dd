import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { violationSchema } from 'rifqa-core/Violations';
import { TextField } from '../../../components/forms/fields';
import { PillGroup } from '../../../components/forms/PillGroup';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { MoneyOfflineBanner } from '../../Bank/components/MoneyOfflineBanner';
import { confirmCharge } from '../../Counter/confirmCharge';
import { useFineFormatter, useRecordViolation, useViolationTypes } from '../violations.hooks';

/** Returns the association's types or, until an admin adds one, generic names with no fine. */
function useSuggestedTypes() {
  const { t } = useTranslation();
  const storedTypes = useViolationTypes().data?.items;
  if (!storedTypes) return [];
  if (storedTypes.length > 0) return storedTypes;
  const names = Object.values(t('violations.suggestions', { returnObjects: true }));
  return names.map((name) => ({ name, fineCoins: 0 }));
}

/** Records a violation of an identified `student`. It renders inside a Sheet. */
export function ViolationForm({ student, isLive, onDone }) {
  const { t } = useTranslation();
  const formatFine = useFineFormatter();
  const suggestedTypes = useSuggestedTypes();
  const { submit, isDisabled } = useRecordViolation(() => onDone());
  const form = useSchemaForm({
    schema: violationSchema,
    defaultValues: { personId: student.id, type: '', fineCoins: '' },
    async onSubmit(body) {
      const description = `${body.type}\n${formatFine(body)}`;
      const confirmLabel = t('violations.record');
      if (!isLive && !(await confirmCharge({ student, isLive, description, confirmLabel }))) return;
      await submit(body, {
        description: t('violations.description', { name: student.displayName, type: body.type }),
      });
    },
  });
  const typeName = useStore(form.store, (state) => state.values.type);

  function selectType(name) {
    form.setFieldValue('type', name);
    form.setFieldValue('fineCoins', suggestedTypes.find((type) => type.name === name).fineCoins);
  }

  return (
    <View className="gap-4">
      <MoneyOfflineBanner />
      <PillGroup
        label={t('violations.usualTypes')}
        options={suggestedTypes.map(({ name }) => ({ value: name, label: name }))}
        value={typeName}
        onChange={selectType}
      />
      <TextField form={form} name="type" label={t('violations.type')} />
      <TextField
        form={form}
        name="fineCoins"
        kind="integer"
        label={t('violations.fine')}
        hint={t('violations.fineHint')}
      />
      <SubmitButton form={form} label={t('violations.record')} disabled={isDisabled} />
    </View>
  );
}
