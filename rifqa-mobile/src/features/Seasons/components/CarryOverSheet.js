import { useTranslation } from 'react-i18next';
import { CARRY_OVER_PARTS, carryOverSchema } from 'rifqa-core/Seasons';
import { ChoiceField } from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Sheet } from '../../../components/layout/Sheet';
import { useCarryOver } from '../seasons.hooks';

export function CarryOverSheet({ closedSeasons, onClose }) {
  const { t } = useTranslation();
  const carryOver = useCarryOver(onClose);
  const form = useSchemaForm({
    schema: carryOverSchema,
    defaultValues: { fromSeasonId: closedSeasons[0].id, parts: CARRY_OVER_PARTS },
    onSubmit: (body) => carryOver.mutateAsync(body),
  });

  return (
    <Sheet title={t('seasons.carryOver.title')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="fromSeasonId"
        label={t('seasons.carryOver.from')}
        options={closedSeasons.map((season) => ({ value: season.id, label: season.name }))}
      />
      <ChoiceField
        form={form}
        name="parts"
        label={t('seasons.carryOver.what')}
        hint={t('seasons.carryOver.hint')}
        options={CARRY_OVER_PARTS.map((part) => ({
          value: part,
          label: t(`seasons.carryOver.parts.${part}`),
        }))}
      />
      <SubmitButton form={form} label={t('seasons.carryOver.submit')} />
    </Sheet>
  );
}
