import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { CERTIFICATE_SIZE, renderCertificateSvg } from 'rifqa-core/Certificates';

const ASPECT_RATIO = CERTIFICATE_SIZE.width / CERTIFICATE_SIZE.height;

/** The artwork of `template`, as wide as its parent. It is memoised so that typing stays fast. */
export const CertificateArtwork = memo(function CertificateArtwork({ template }) {
  return (
    <View
      aria-hidden
      className="w-full overflow-hidden rounded-lg"
      style={{ aspectRatio: ASPECT_RATIO }}
    >
      <SvgXml xml={renderCertificateSvg(template)} width="100%" height="100%" />
    </View>
  );
});
