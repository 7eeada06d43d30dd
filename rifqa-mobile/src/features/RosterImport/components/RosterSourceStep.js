import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { FieldFrame } from '../../../components/forms/BoundField';
import { Input } from '../../../components/forms/Input';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { pickDocument } from '../../../services/filePicker';
import { showErrorToast } from '../../../services/toast';

// Phones report a CSV under several of these types.
const ROSTER_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];
const EXAMPLE_COLUMN_WEIGHTS = { displayName: 4, team: 3, phone: 4 };

function ExampleRow({ keyPrefix, className = '', ...textProps }) {
  const { t } = useTranslation();
  return (
    <View className={`flex-row gap-2 px-4 py-2.5 ${className}`}>
      {Object.entries(EXAMPLE_COLUMN_WEIGHTS).map(([field, flex]) => (
        <AppText key={field} style={{ flex }} {...textProps}>
          {t(`${keyPrefix}.${field}`)}
        </AppText>
      ))}
    </View>
  );
}

export function RosterSourceStep({ text, onChangeText, onChoose }) {
  const { t } = useTranslation();
  const [method, setMethod] = useState(text ? 'paste' : 'file');

  async function chooseFile() {
    const file = await pickDocument(ROSTER_MIME_TYPES).catch(showErrorToast);
    if (file) onChoose({ file });
  }

  return (
    <Screen
      title={t('rosterImport.title')}
      footer={
        method === 'file' ? (
          <Button
            icon="document-attach-outline"
            label={t('files.chooseFile')}
            onPress={chooseFile}
          />
        ) : (
          <Button
            label={t('rosterImport.preview')}
            disabled={text.trim() === ''}
            onPress={() => onChoose({ text })}
          />
        )
      }
    >
      <SegmentedTabs
        options={['file', 'paste'].map((value) => ({
          value,
          label: t(`rosterImport.methods.${value}`),
        }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'file' ? (
        <StateMessage
          icon="grid-outline"
          title={t('rosterImport.fileTitle')}
          message={t('rosterImport.fileMessage')}
        />
      ) : (
        <FieldFrame label={t('rosterImport.pasteLabel')} hint={t('rosterImport.pasteHint')}>
          <Input
            kind="multiline"
            autoCorrect={false}
            label={t('rosterImport.pasteLabel')}
            value={text}
            onChangeText={onChangeText}
          />
        </FieldFrame>
      )}
      <FieldFrame label={t('rosterImport.exampleTitle')} hint={t('rosterImport.exampleHint')}>
        <Card isPadded={false}>
          <ExampleRow
            keyPrefix="rosterImport.fields"
            className="bg-primary-soft"
            variant="label"
            tone="primary"
          />
          <ExampleRow keyPrefix="rosterImport.example" variant="caption" />
        </Card>
      </FieldFrame>
    </Screen>
  );
}
