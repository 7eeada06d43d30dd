import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { ListScreen } from '../../../components/layout/ListScreen';
import { translateError } from '../../../services/i18n';
import { useImportRoster, useRosterPreview } from '../rosterImport.hooks';
import { RosterLayoutControls } from './RosterLayoutControls';
import { RosterRow } from './RosterRow';
import { RosterSummary } from './RosterSummary';

/** Puts the rows that need a decision first. */
function orderRows(rows) {
  const needsReview = (row) =>
    row.problems.length > 0 || row.isLikelyDuplicate || row.outcome === 'repeated';
  return [...rows.filter(needsReview), ...rows.filter((row) => !needsReview(row))];
}

function ImportButton({ counts, ...buttonProps }) {
  const { t } = useTranslation();
  const joiningCount = counts.new + counts.returning;
  return (
    <Button
      label={
        joiningCount > 0
          ? t('rosterImport.import', { count: joiningCount })
          : t('rosterImport.nobodyNew')
      }
      disabled={joiningCount === 0 || counts.invalid > 0}
      {...buttonProps}
    />
  );
}

export function RosterPreviewStep({ source, onChangeSource, onImported }) {
  const { t } = useTranslation();
  const [options, setOptions] = useState({ skippedLines: [] });
  const previewQuery = useRosterPreview(source, options);
  const importRoster = useImportRoster(source, onImported);
  const { layout, rows = [], counts, newTeams, refusal } = previewQuery.data ?? {};

  function setLineIncluded(line, isIncluded) {
    const otherLines = options.skippedLines.filter((skippedLine) => skippedLine !== line);
    setOptions({ ...options, skippedLines: isIncluded ? otherLines : [...otherLines, line] });
  }

  return (
    <ListScreen
      title={t('rosterImport.preview')}
      subtitle={source.file?.name ?? t('rosterImport.pasteLabel')}
      actions={
        <Button
          isCompact
          variant="secondary"
          label={t('rosterImport.change')}
          onPress={onChangeSource}
        />
      }
      query={previewQuery}
      items={orderRows(rows)}
      getKey={(row) => String(row.line)}
      empty={null}
      renderItem={(row) => (
        <RosterRow
          row={row}
          isIncluded={!options.skippedLines.includes(row.line)}
          onToggle={(isIncluded) => setLineIncluded(row.line, isIncluded)}
        />
      )}
      footer={
        counts ? (
          <ImportButton
            counts={counts}
            isBusy={previewQuery.isPlaceholderData || importRoster.isPending}
            onPress={() => importRoster.mutate(options)}
          />
        ) : null
      }
    >
      {refusal ? <Banner tone="coin" icon="help-circle" message={translateError(refusal)} /> : null}
      {counts ? <RosterSummary counts={counts} newTeams={newTeams} /> : null}
      {layout ? (
        <RosterLayoutControls layout={layout} options={options} onChange={setOptions} />
      ) : null}
      {counts?.invalid > 0 ? (
        <Banner tone="danger" icon="alert-circle" message={t('refusals.ROSTER_HAS_PROBLEMS')} />
      ) : null}
    </ListScreen>
  );
}
