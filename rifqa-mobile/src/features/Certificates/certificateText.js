import { layOutCertificate } from 'rifqa-core/Certificates';
import { createFormatters } from '../../services/formatters';
import { i18n } from '../../services/i18n';

const PRESET_NAMES = ['appreciation', 'excellence', 'participation', 'quran'];

/** Returns the ready-made wordings in the certificate's `language`. */
export function listWordingPresets(language) {
  const t = i18n.getFixedT(language);
  return PRESET_NAMES.map((name) => ({
    name,
    title: t(`certificates.presets.${name}.title`),
    bodyMd: t(`certificates.presets.${name}.body`),
  }));
}

/** Returns the positioned text of `certificate`, in its own language rather than the app's. */
export function listCertificateTextBoxes(certificate, { associationName, seasonName, timezone }) {
  const t = i18n.getFixedT(certificate.language);
  const { getDay, formatDay, formatHijriDay } = createFormatters(certificate.language, timezone);
  const day = getDay(certificate.publishedAt);
  return layOutCertificate(certificate, {
    associationName,
    seasonName,
    title: certificate.title,
    introduction: t('certificates.printed.introduction'),
    personName: certificate.personName,
    body: certificate.bodyMd,
    date: `${formatHijriDay(day)}\n${formatDay(day)}`,
    dateLabel: t('certificates.printed.date'),
    signatory: certificate.signatory || t('certificates.printed.signatory'),
  });
}
