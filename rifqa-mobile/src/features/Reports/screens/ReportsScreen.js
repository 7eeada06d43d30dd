import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_KINDS } from 'rifqa-core/Reports';
import { AppText } from '../../../components/display/AppText';
import { IconBadge } from '../../../components/display/IconBadge';
import { Button } from '../../../components/forms/Button';
import { FieldFrame } from '../../../components/forms/BoundField';
import { PillGroup } from '../../../components/forms/PillGroup';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { usePerson } from '../../../services/accountStore';
import { LANGUAGE_OPTIONS } from '../../../services/i18n';
import { useShareExport, useShareReport } from '../reports.hooks';

function ExportRow({ kind, language }) {
  const { t } = useTranslation();
  const shareExport = useShareExport(kind, language);
  const title = t(`reports.exports.${kind}.title`);
  return (
    <ListRow
      title={title}
      subtitle={t(`reports.exports.${kind}.description`)}
      action={
        <Button
          isCompact
          variant="secondary"
          icon="download-outline"
          label={t('reports.export')}
          aria-label={`${t('reports.export')} ${title}`}
          isBusy={shareExport.isPending}
          onPress={shareExport.mutate}
        />
      }
    />
  );
}

export function ReportsScreen() {
  const { t, i18n } = useTranslation();
  const hasSeason = usePerson().seasonId !== null;
  const [language, setLanguage] = useState(i18n.language);
  const shareReport = useShareReport(language);

  return (
    <Screen title={t('reports.title')}>
      <FieldFrame label={t('reports.language')}>
        <PillGroup
          label={t('reports.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </FieldFrame>
      <Card className="gap-2">
        <IconBadge icon="stats-chart" />
        <AppText variant="heading">{t('reports.seasonReport')}</AppText>
        <AppText tone="muted">
          {t(hasSeason ? 'reports.reportDescription' : 'reports.noSeason')}
        </AppText>
        <Button
          className="mt-2"
          icon="document-text"
          label={t('reports.createPdf')}
          disabled={!hasSeason}
          isBusy={shareReport.isPending}
          onPress={shareReport.mutate}
        />
      </Card>
      <Section title={t('reports.spreadsheets')}>
        {EXPORT_KINDS.map((kind) => (
          <ExportRow key={kind} kind={kind} language={language} />
        ))}
      </Section>
    </Screen>
  );
}
