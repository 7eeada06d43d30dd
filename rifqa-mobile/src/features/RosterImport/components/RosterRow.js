import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { ListRow } from '../../../components/layout/ListRow';
import { isolateLtr } from '../../../services/formatters';

export const OUTCOME_TONES = {
  new: 'success',
  returning: 'info',
  existing: 'muted',
  repeated: 'coin',
  skipped: 'muted',
  invalid: 'danger',
};

function ProblemText({ problem }) {
  const { t } = useTranslation();
  const cause = t([`fieldErrors.${problem.code}`, 'fieldErrors.invalid'], { replace: problem });
  const field = t(`rosterImport.fields.${problem.field}`);
  return (
    <AppText variant="caption" tone="danger">
      {t(problem.value ? 'rosterImport.valueProblem' : 'rosterImport.problem', {
        field,
        value: problem.value,
        cause,
      })}
    </AppText>
  );
}

export function RosterRow({ row, isIncluded, onToggle }) {
  const { t } = useTranslation();
  const lineLabel = t('rosterImport.line', { line: row.line });
  const contacts = [row.phone, row.email].filter(Boolean).map(isolateLtr);
  const details = [row.role && t(`roles.${row.role}`), row.team, ...contacts];
  const isOptional = row.outcome !== 'existing' && row.outcome !== 'repeated';

  return (
    <ListRow
      title={row.displayName ?? lineLabel}
      subtitle={details.filter(Boolean).join(' · ')}
      action={
        isOptional ? (
          <SwitchRow
            isLabelHidden
            label={t('rosterImport.includeLine', { line: row.line })}
            value={isIncluded}
            onChange={onToggle}
          />
        ) : null
      }
    >
      {row.problems.map((problem) => (
        <ProblemText key={problem.field} problem={problem} />
      ))}
      <View className="mt-1.5 flex-row flex-wrap gap-1.5">
        <Tag tone="muted" label={lineLabel} />
        <Tag tone={OUTCOME_TONES[row.outcome]} label={t(`rosterImport.outcomes.${row.outcome}`)} />
        {row.isLikelyDuplicate ? (
          <Tag tone="coin" label={t('rosterImport.likelyDuplicate')} />
        ) : null}
      </View>
    </ListRow>
  );
}
