import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { DocumentRow } from '../../../components/display/DocumentRow';
import { FactList } from '../../../components/display/FactList';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { IconButton } from '../../../components/forms/IconButton';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Card } from '../../../components/layout/Card';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../services/formatters';
import { GovernanceRow } from '../components/GovernanceRow';
import {
  useDeleteGovernanceItem,
  useGovernanceItems,
  useSaveGovernanceItem,
} from '../governance.hooks';

function PublishSwitch({ item }) {
  const { t } = useTranslation();
  const saveItem = useSaveGovernanceItem(item.id);

  async function setPublished(isPublished) {
    const confirmation = {
      title: t('governance.publishTitle'),
      message: t('governance.publishWarning'),
      confirmLabel: t('governance.publishConfirm'),
      icon: 'globe',
    };
    if (!isPublished || (await confirmAction(confirmation))) saveItem.mutate({ isPublished });
  }

  return (
    <Card>
      <SwitchRow
        label={t('governance.publish')}
        hint={t('governance.publishHint')}
        value={item.isPublished}
        disabled={saveItem.isPending}
        onChange={setPublished}
      />
    </Card>
  );
}

function GovernanceItemDetails({ item, meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatHijriDay } = useFormatters();
  const deleteItem = useDeleteGovernanceItem(item.id);

  return (
    <Screen
      title={t(`governance.kinds.${item.kind}`)}
      actions={
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('GovernanceForm', { itemId: item.id })}
        />
      }
    >
      <AppText role="heading" variant="title">
        {item.title}
      </AppText>
      <FactList
        facts={[
          {
            label: t('governance.date'),
            value: `${formatDay(item.date)}\n${formatHijriDay(item.date)}`,
          },
          { label: t('governance.takenAt'), value: meeting?.title },
        ]}
      />
      {item.docUrl ? <DocumentRow record={item} /> : null}
      <PublishSwitch item={item} />
      {item.kind === 'meeting' ? (
        <Section title={t('governance.decisions')}>
          {item.decisions.map((decision) => (
            <GovernanceRow key={decision.id} item={decision} />
          ))}
          <Button
            variant="secondary"
            icon="add"
            label={t('governance.addDecision')}
            onPress={() => navigation.navigate('GovernanceForm', { meetingId: item.id })}
          />
        </Section>
      ) : null}
      <DeleteButton
        label={t(`governance.delete.${item.kind}`)}
        title={t('governance.deleteTitle', { title: item.title })}
        message={t(`governance.deleteMessage.${item.kind}`)}
        mutation={deleteItem}
      />
    </Screen>
  );
}

export function GovernanceItemScreen({ route }) {
  const { t } = useTranslation();
  const itemsQuery = useGovernanceItems();
  return (
    <RecordLoader title={t('governance.title')} query={itemsQuery} id={route.params.itemId}>
      {(item) => (
        <GovernanceItemDetails
          item={item}
          meeting={itemsQuery.data.items.find(({ id }) => id === item.meetingId)}
        />
      )}
    </RecordLoader>
  );
}
