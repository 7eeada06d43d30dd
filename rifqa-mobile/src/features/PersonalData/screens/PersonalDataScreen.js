import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canManagePerson } from 'rifqa-core/Participants';
import { AppText } from '../../../components/display/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Card } from '../../../components/layout/Card';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { usePermission, usePerson } from '../../../services/accountStore';
import { PersonRow } from '../../Participants/components/PersonRow';
import { useParticipant } from '../../Participants/participants.hooks';
import { useErasePerson, useExportPersonalData } from '../personalData.hooks';

function ExportSection({ person }) {
  const { t } = useTranslation();
  const exportData = useExportPersonalData(person);
  return (
    <Section title={t('personalData.exportTitle')}>
      <Card className="gap-3">
        <AppText variant="caption" tone="muted">
          {t('personalData.exportMessage')}
        </AppText>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('personalData.export')}
          isBusy={exportData.isPending}
          onPress={exportData.mutate}
        />
      </Card>
    </Section>
  );
}

function ErasureSection({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const erasePerson = useErasePerson(person.id, () => navigation.popToTop());
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function confirmErasure() {
    const isConfirmed = await confirmAction({
      icon: 'trash',
      tone: 'danger',
      title: t('personalData.confirmTitle', { name: person.displayName }),
      message: t('personalData.confirmMessage'),
      confirmLabel: t('personalData.erase'),
    });
    if (isConfirmed) erasePerson.mutate();
  }

  return (
    <Section title={t('personalData.eraseTitle')}>
      <Card className="gap-3">
        {['removed', 'kept'].map((group) => (
          <View key={group}>
            <AppText variant="label">{t(`personalData.${group}.title`)}</AppText>
            <AppText variant="caption" tone="muted">
              {t(`personalData.${group}.message`)}
            </AppText>
          </View>
        ))}
        <SwitchRow
          label={t('personalData.acknowledge')}
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('personalData.erase')}
          disabled={!isAcknowledged}
          isBusy={erasePerson.isPending}
          onPress={confirmErasure}
        />
      </Card>
    </Section>
  );
}

export function PersonalDataScreen({ route }) {
  const { t } = useTranslation();
  const viewer = usePerson();
  const canExport = usePermission('exportData');
  const personQuery = useParticipant(route.params.personId);
  return (
    <RecordLoader title={t('personalData.title')} query={personQuery} id={route.params.personId}>
      {(person) => (
        <Screen title={t('personalData.title')}>
          <PersonRow person={person} />
          {canExport ? <ExportSection person={person} /> : null}
          {canManagePerson(viewer, person) ? (
            <ErasureSection person={person} />
          ) : (
            <Banner icon="lock-closed" message={t('refusals.PERSON_NOT_MANAGEABLE')} />
          )}
        </Screen>
      )}
    </RecordLoader>
  );
}
