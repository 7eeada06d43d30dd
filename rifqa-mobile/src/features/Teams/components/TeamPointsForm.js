import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { teamPointsSchema } from 'rifqa-core/Teams';
import { SuggestedTextField } from '../../../components/forms/SuggestedTextField';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useFormatters } from '../../../services/formatters';
import { useMoneyAction } from '../../../services/moneyAction';
import { MoneyOfflineBanner } from '../../Bank/components/MoneyOfflineBanner';
import { TeamField } from './TeamField';

const USUAL_POINTS = ['5', '10', '20', '50'];
const USUAL_REASON_KEYS = ['contest', 'teamwork', 'punctuality', 'tidiness'];

export function TeamPointsForm({ teamId, onDone }) {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  const addPoints = useMoneyAction({
    path: '/team-points',
    successMessage: t('teams.pointsAdded'),
    onSuccess: onDone,
    onUnknown: onDone,
  });
  const form = useSchemaForm({
    schema: teamPointsSchema,
    defaultValues: { teamId: teamId ?? '', points: USUAL_POINTS[1], reason: '' },
    onSubmit: (body) =>
      addPoints.submit(body, { description: `${formatPoints(body.points)} · ${body.reason}` }),
  });

  return (
    <View className="gap-4">
      <MoneyOfflineBanner />
      <TeamField form={form} name="teamId" label={t('teams.team')} />
      <SuggestedTextField
        form={form}
        name="points"
        kind="integer"
        label={t('teams.points')}
        suggestions={USUAL_POINTS}
      />
      <SuggestedTextField
        form={form}
        name="reason"
        label={t('teams.reason')}
        suggestions={USUAL_REASON_KEYS.map((key) => t(`teams.reasons.${key}`))}
      />
      <SubmitButton
        form={form}
        icon="flag"
        label={t('teams.submitPoints')}
        disabled={addPoints.isDisabled}
      />
    </View>
  );
}
