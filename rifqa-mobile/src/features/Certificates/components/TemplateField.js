import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CERTIFICATE_TEMPLATE_NAMES } from 'rifqa-core/Certificates';
import { AppText } from '../../../components/display/AppText';
import { BoundField } from '../../../components/forms/BoundField';
import { PictureOption } from '../../../components/forms/PictureOption';
import { CertificateArtwork } from './CertificateArtwork';

export function TemplateField({ form }) {
  const { t } = useTranslation();
  return (
    <BoundField form={form} name="template">
      {({ value, onChange }) => (
        <View role="radiogroup" aria-label={t('certificates.template')} className="flex-row">
          {CERTIFICATE_TEMPLATE_NAMES.map((template) => (
            <PictureOption
              key={template}
              className="flex-1 rounded-[13px]"
              label={t(`certificates.templates.${template}`)}
              isSelected={template === value}
              onPress={() => onChange(template)}
            >
              <CertificateArtwork template={template} />
              <AppText variant="tag" align="center" className="pt-0.5">
                {t(`certificates.templates.${template}`)}
              </AppText>
            </PictureOption>
          ))}
        </View>
      )}
    </BoundField>
  );
}
