import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dailyLimitsSchema } from 'rifqa-core/Allowance';
import { Banner } from '../../../components/feedback/Banner';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SeasonLoader } from '../../Seasons/components/SeasonLoader';
import { useSaveDefaultLimits } from '../allowance.hooks';
import { DailyLimitFields } from '../components/DailyLimitFields';

function DefaultLimitsForm({ season }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveLimits = useSaveDefaultLimits();
  const form = useSchemaForm({
    schema: dailyLimitsSchema,
    defaultValues: {
      coinLimit: String(season.defaultCoinLimit),
      pointLimit: String(season.defaultPointLimit),
    },
    async onSubmit(body) {
      await saveLimits.mutateAsync(body);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('allowance.limits.defaultTitle')}>
      <Banner message={t('allowance.limits.defaultHint')} />
      <DailyLimitFields form={form} />
    </FormScreen>
  );
}

export function DefaultLimitsScreen() {
  const { t } = useTranslation();
  return (
    <SeasonLoader title={t('allowance.limits.defaultTitle')}>
      {(season) => <DefaultLimitsForm season={season} />}
    </SeasonLoader>
  );
}
