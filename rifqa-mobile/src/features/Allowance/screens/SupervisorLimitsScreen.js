import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { supervisorLimitsSchema } from 'rifqa-core/Allowance';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Section } from '../../../components/layout/Section';
import {
  useAllowances,
  useResetSupervisorLimits,
  useSaveSupervisorLimits,
} from '../allowance.hooks';
import { DailyLimitFields } from '../components/DailyLimitFields';

function SupervisorLimitsForm({ allowance }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveLimits = useSaveSupervisorLimits(allowance.supervisorId);
  const resetLimits = useResetSupervisorLimits(allowance.supervisorId);
  const form = useSchemaForm({
    schema: supervisorLimitsSchema,
    defaultValues: {
      coinLimit: String(allowance.coinLimit),
      pointLimit: String(allowance.pointLimit),
      saleCap: String(allowance.saleCap ?? ''),
      fineCap: String(allowance.fineCap ?? ''),
    },
    async onSubmit(body) {
      await saveLimits.mutateAsync(body);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('allowance.limits.title')} subtitle={allowance.displayName}>
      <Section title={t('allowance.limits.daily')}>
        <DailyLimitFields form={form} />
      </Section>
      <Section title={t('allowance.limits.caps')}>
        {['saleCap', 'fineCap'].map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            kind="integer"
            label={t(`allowance.limits.${name}`)}
            hint={t('allowance.limits.capHint')}
          />
        ))}
      </Section>
      {allowance.isDefault ? null : (
        <DeleteButton
          label={t('allowance.limits.reset')}
          title={t('allowance.limits.resetTitle', { name: allowance.displayName })}
          message={t('allowance.limits.resetMessage')}
          confirmLabel={t('allowance.limits.reset')}
          mutation={resetLimits}
        />
      )}
    </FormScreen>
  );
}

export function SupervisorLimitsScreen({ route }) {
  const { t } = useTranslation();
  const allowancesQuery = useAllowances();
  return (
    <RecordLoader
      title={t('allowance.limits.title')}
      query={allowancesQuery}
      id={route.params.personId}
    >
      {(allowance) => <SupervisorLimitsForm allowance={allowance} />}
    </RecordLoader>
  );
}
