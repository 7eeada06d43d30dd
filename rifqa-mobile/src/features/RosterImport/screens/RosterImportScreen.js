import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { Screen } from '../../../components/layout/Screen';
import { RosterPreviewStep } from '../components/RosterPreviewStep';
import { RosterSourceStep } from '../components/RosterSourceStep';
import { RosterSummary } from '../components/RosterSummary';

function RosterResultStep({ result, onRestart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('rosterImport.title')}
      footer={
        <>
          <Button
            icon="print-outline"
            label={t('rosterImport.distributeCards')}
            onPress={() => navigation.replace('PrintedCards')}
          />
          <Button variant="plain" label={t('rosterImport.importAnother')} onPress={onRestart} />
        </>
      }
    >
      <StateMessage
        icon="checkmark-done"
        tone="success"
        title={t('rosterImport.doneTitle')}
        message={t('rosterImport.doneMessage')}
      />
      <RosterSummary {...result} />
    </Screen>
  );
}

export function RosterImportScreen() {
  const [text, setText] = useState('');
  const [source, setSource] = useState(null);
  const [result, setResult] = useState(null);

  function showResult(importResult) {
    setResult(importResult);
    setSource(null);
    setText('');
  }

  if (result) return <RosterResultStep result={result} onRestart={() => setResult(null)} />;
  if (!source) return <RosterSourceStep text={text} onChangeText={setText} onChoose={setSource} />;
  return (
    <RosterPreviewStep
      source={source}
      onChangeSource={() => setSource(null)}
      onImported={showResult}
    />
  );
}
