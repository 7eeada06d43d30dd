import { useTranslation } from 'react-i18next';
import { XLSX_MIME_TYPE } from 'rifqa-core/Reports';
import { usePerson } from '../../services/accountStore';
import { useApiMutation } from '../../services/api.hooks';
import { exportFile } from '../../services/fileExport';
import { shareDocumentAsPdf } from '../../services/printDocument';
import { buildReportDocument } from './reportDocument';

const REPORT_TIMEOUT_MS = 60_000;

export function useShareReport(language) {
  const person = usePerson();
  return useApiMutation(async (api) => {
    const report = await api.get('/season/report', {}, { timeout: REPORT_TIMEOUT_MS });
    const englishName = language === 'en' ? report.associationEnglishName : null;
    const associationName = englishName ?? person.associationName;
    await shareDocumentAsPdf(buildReportDocument({ report, associationName, language }));
  });
}

export function useShareExport(kind, language) {
  const { t } = useTranslation();
  return useApiMutation(async (api) => {
    const bytes = await api.download(`/exports/${kind}`, { language });
    const fileName = `${t(`reports.exports.${kind}.title`, { lng: language })}.xlsx`;
    await exportFile({ bytes, fileName, mimeType: XLSX_MIME_TYPE });
  });
}
