import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROSTER_FIELDS, ROSTER_SEPARATORS } from 'rifqa-core/RosterImport';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { Button } from '../../../components/forms/Button';
import { FieldFrame } from '../../../components/forms/BoundField';
import { PillGroup } from '../../../components/forms/PillGroup';
import { Stepper } from '../../../components/forms/Stepper';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/layout/Sheet';

/** Edits the import `options`. `layout` is the latest preview's, and supplies their defaults. */
export function ColumnMatchSheet({ layout, options, onChange, onClose }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const fields = layout.columns.map((column, index) => options.columns?.[index] ?? column.field);
  const fieldOptions = ROSTER_FIELDS.map((value) => ({
    value,
    label: t(`rosterImport.fields.${value}`),
  }));
  const separatorOptions = [undefined, ...Object.keys(ROSTER_SEPARATORS)].map((value) => ({
    value,
    label: t(`rosterImport.separators.${value ?? 'automatic'}`),
  }));
  const isDelimitedText = layout.sheetNames[0] === '';

  /** A field is read from one column, so any other column that held it is ignored. */
  function assignField(columnIndex, newField) {
    const columns = fields.map((field) => (field === newField ? 'ignored' : field));
    columns[columnIndex] = newField;
    onChange({ ...options, columns });
    setOpenIndex(null);
  }

  function renderColumn({ heading, samples }, index) {
    const title = heading || t('rosterImport.column', { number: index + 1 });
    return (
      <View key={index} className="gap-2">
        <ListRow
          title={title}
          subtitle={samples.join(' · ')}
          trailing={
            <Tag
              tone={fields[index] === 'ignored' ? 'muted' : 'primary'}
              label={t(`rosterImport.fields.${fields[index]}`)}
            />
          }
          onPress={() => setOpenIndex(openIndex === index ? null : index)}
        />
        {openIndex === index ? (
          <PillGroup
            label={title}
            options={fieldOptions}
            value={fields[index]}
            onChange={(field) => assignField(index, field)}
          />
        ) : null}
      </View>
    );
  }

  return (
    <Sheet title={t('rosterImport.matchColumns')} onClose={onClose}>
      <AppText tone="muted">{t('rosterImport.matchHint')}</AppText>
      <View className="gap-2.5">{layout.columns.map(renderColumn)}</View>
      <ListRow
        title={t('rosterImport.headingLine')}
        subtitle={t('rosterImport.headingLineHint')}
        action={
          <Stepper
            label={t('rosterImport.headingLine')}
            value={options.headingLine ?? layout.headingLine}
            onChange={(headingLine) => onChange({ ...options, headingLine })}
          />
        }
      />
      {isDelimitedText ? (
        <FieldFrame label={t('rosterImport.separator')}>
          <PillGroup
            label={t('rosterImport.separator')}
            options={separatorOptions}
            value={options.separator}
            onChange={(separator) => onChange({ separator, skippedLines: [] })}
          />
        </FieldFrame>
      ) : null}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
