import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/display/IconBadge';
import { FieldFrame } from '../../../components/forms/BoundField';
import { PillGroup } from '../../../components/forms/PillGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { ColumnMatchSheet } from './ColumnMatchSheet';

/** Chooses the workbook's sheet and the meaning of its columns. */
export function RosterLayoutControls({ layout, options, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const matchedCount = layout.columns.filter(({ field }) => field !== 'ignored').length;
  const columnCount = layout.columns.length;

  return (
    <>
      {layout.sheetNames.length > 1 ? (
        <FieldFrame label={t('rosterImport.sheet')} hint={t('rosterImport.sheetHint')}>
          <PillGroup
            label={t('rosterImport.sheet')}
            options={layout.sheetNames.map((label, value) => ({ label, value }))}
            value={options.sheetIndex ?? layout.sheetIndex}
            onChange={(sheetIndex) => onChange({ sheetIndex, skippedLines: [] })}
          />
        </FieldFrame>
      ) : null}
      <ListRow
        title={t('rosterImport.matchColumns')}
        subtitle={t('rosterImport.matchedColumns', { matchedCount, columnCount })}
        leading={
          <IconBadge icon="git-compare" tone={matchedCount < columnCount ? 'coin' : 'primary'} />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <ColumnMatchSheet
          layout={layout}
          options={options}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
