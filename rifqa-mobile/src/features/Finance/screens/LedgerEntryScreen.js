import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { DocumentRow } from '../../../components/display/DocumentRow';
import { FactList } from '../../../components/display/FactList';
import { IconBadge } from '../../../components/display/IconBadge';
import { Tag } from '../../../components/display/Tag';
import { Banner } from '../../../components/feedback/Banner';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { Button } from '../../../components/forms/Button';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Screen } from '../../../components/layout/Screen';
import { DOCUMENT_MIME_TYPES, pickDocument } from '../../../services/filePicker';
import { useFormatters } from '../../../services/formatters';
import { showErrorToast } from '../../../services/toast';
import { useIsCurrentSeason } from '../../Seasons/seasons.hooks';
import { ReversalSheet } from '../components/ReversalSheet';
import { DIRECTION_STYLES } from '../directionStyles';
import { useAttachLedgerDocument, useLedgerEntry } from '../finance.hooks';

function AttachDocumentButton({ entryId }) {
  const { t } = useTranslation();
  const attachDocument = useAttachLedgerDocument(entryId);

  async function pickAndAttach() {
    const document = await pickDocument(DOCUMENT_MIME_TYPES).catch(showErrorToast);
    if (!document) return;
    const isConfirmed = await confirmAction({
      title: document.name,
      message: t('finance.attachMessage'),
      confirmLabel: t('finance.attach'),
      icon: 'attach',
    });
    if (isConfirmed) attachDocument.mutate(document);
  }

  return (
    <Button
      variant="secondary"
      icon="attach"
      label={t('finance.attach')}
      isBusy={attachDocument.isPending}
      onPress={pickAndAttach}
    />
  );
}

function LinkedRecords({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkedEntryId = entry.reversalId ?? entry.reversalOfId;
  return (
    <>
      {entry.expenseId && !entry.isFrozen ? (
        <ListRow
          title={t('finance.openExpense')}
          leading={<IconBadge icon="receipt" />}
          onPress={() => navigation.navigate('Expense', { expenseId: entry.expenseId })}
        />
      ) : null}
      {linkedEntryId ? (
        <ListRow
          title={t(entry.reversalId ? 'finance.openReversal' : 'finance.openOriginal')}
          leading={<IconBadge icon="arrow-undo" tone="muted" />}
          onPress={() => navigation.replace('LedgerEntry', { entryId: linkedEntryId })}
        />
      ) : null}
    </>
  );
}

function LedgerEntryDetails({ entry }) {
  const { t } = useTranslation();
  const { formatRiyals, formatDay, formatHijriDay, formatDateTime } = useFormatters();
  const [isReversing, setIsReversing] = useState(false);
  const isCorrectable =
    useIsCurrentSeason() && !entry.reversalId && !entry.reversalOfId && !entry.isFrozen;

  return (
    <Screen title={t('finance.entry')}>
      <Card className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <Tag
            label={t(`finance.directions.${entry.direction}`)}
            {...DIRECTION_STYLES[entry.direction]}
          />
          {entry.reversalId ? <Tag tone="danger" label={t('finance.reversed')} /> : null}
          {entry.reversalOfId ? <Tag tone="muted" label={t('finance.reversal')} /> : null}
        </View>
        <AppText variant="title">{formatRiyals(entry.amount)}</AppText>
        <AppText>{entry.description}</AppText>
      </Card>
      <FactList
        facts={[
          {
            label: t('finance.date'),
            value: `${formatDay(entry.date)}\n${formatHijriDay(entry.date)}`,
          },
          { label: t('finance.category'), value: t(`finance.categories.${entry.category}`) },
          { label: t('finance.fund'), value: t(`finance.funds.${entry.fund}`) },
          { label: t('finance.recordedBy'), value: entry.byName },
          { label: t('finance.recordedAt'), value: formatDateTime(entry.createdAt) },
        ]}
      />
      {entry.docUrl ? <DocumentRow record={entry} /> : null}
      <LinkedRecords entry={entry} />
      {isCorrectable && !entry.docUrl ? <AttachDocumentButton entryId={entry.id} /> : null}
      {isCorrectable ? (
        <Button
          variant="danger"
          icon="arrow-undo"
          label={t('finance.reverse')}
          onPress={() => setIsReversing(true)}
        />
      ) : null}
      {entry.isFrozen ? (
        <Banner icon="lock-closed" message={t('refusals.ENTRY_SEASON_CLOSED')} />
      ) : null}
      {isReversing ? <ReversalSheet entry={entry} onClose={() => setIsReversing(false)} /> : null}
    </Screen>
  );
}

export function LedgerEntryScreen({ route }) {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const entryQuery = useLedgerEntry(entryId);
  return (
    <RecordLoader title={t('finance.entry')} query={entryQuery} id={entryId}>
      {(entry) => <LedgerEntryDetails entry={entry} />}
    </RecordLoader>
  );
}
