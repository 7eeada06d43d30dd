import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRINT_BATCH_SIZE } from 'rifqa-core/CardDistribution';
import { AppText } from '../../../components/display/AppText';
import { IconBadge } from '../../../components/display/IconBadge';
import { Tag } from '../../../components/display/Tag';
import { Button } from '../../../components/forms/Button';
import { PillGroup } from '../../../components/forms/PillGroup';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { isolateLtr } from '../../../services/formatters';
import { usePrintCards } from '../cardDistribution.hooks';
import { CARDS_PER_PAGE } from '../cardDocument';

function PrintOption({ request, icon, tone }) {
  const { t } = useTranslation();
  const printCards = usePrintCards();
  const shareCards = usePrintCards({ isPdf: true });
  const title = t(`cardDistribution.${request.kind}.title`);
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconBadge icon={icon} tone={tone} />
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {t(`cardDistribution.${request.kind}.hint`)}
          </AppText>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          isCompact
          className="flex-1"
          icon="print-outline"
          label={t(`cardDistribution.${request.kind}.print`)}
          isBusy={printCards.isPending}
          onPress={() => printCards.mutate(request)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="share-outline"
          label="PDF"
          aria-label={t('cardDistribution.sharePdf', { title })}
          isBusy={shareCards.isPending}
          onPress={() => shareCards.mutate(request)}
        />
      </View>
    </Card>
  );
}

function listBatchOptions(holderCount) {
  return Array.from({ length: Math.ceil(holderCount / PRINT_BATCH_SIZE) }, (_item, index) => {
    const offset = index * PRINT_BATCH_SIZE;
    const lastNumber = Math.min(offset + PRINT_BATCH_SIZE, holderCount);
    return { value: offset, label: isolateLtr(`${offset + 1}–${lastNumber}`) };
  });
}

export function PrintSection({ audience, holderCount }) {
  const { t } = useTranslation();
  const [offset, setOffset] = useState(0);
  const pageCount = Math.ceil(Math.min(holderCount - offset, PRINT_BATCH_SIZE) / CARDS_PER_PAGE);
  const request = { ...audience, cursor: String(offset) };
  const summary = `${t('cardDistribution.cardCount', { count: holderCount })} · ${t('cardDistribution.pageCount', { count: pageCount })}`;
  return (
    <Section title={t('cardDistribution.print')} action={<Tag tone="muted" label={summary} />}>
      {holderCount > PRINT_BATCH_SIZE ? (
        <PillGroup
          label={t('cardDistribution.batch')}
          options={listBatchOptions(holderCount)}
          value={offset}
          onChange={setOffset}
        />
      ) : null}
      <PrintOption request={{ ...request, kind: 'cards' }} icon="id-card" tone="primary" />
      <PrintOption request={{ ...request, kind: 'slips' }} icon="key" tone="coin" />
    </Section>
  );
}
