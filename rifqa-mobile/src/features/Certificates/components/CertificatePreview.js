import { useState } from 'react';
import { Text, View } from 'react-native';
import { CERTIFICATE_LINE_HEIGHT, CERTIFICATE_SIZE } from 'rifqa-core/Certificates';
import { FONT_FAMILIES } from '../../../constants/theme';
import { getDirectionProps } from '../../../services/appearance';
import { useCertificateIssuer } from '../certificates.hooks';
import { listCertificateTextBoxes } from '../certificateText';
import { CertificateArtwork } from './CertificateArtwork';

function TextBox({ box, scale }) {
  const [left, top, width, height, fontSize] = [
    box.left,
    box.top,
    box.width,
    box.height,
    box.fontSize,
  ].map((length) => length * scale);
  const textStyle = {
    fontSize,
    lineHeight: fontSize * CERTIFICATE_LINE_HEIGHT,
    fontFamily: box.isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular,
    color: box.color,
    textAlign: 'center',
  };
  return (
    <View aria-hidden className="absolute justify-center" style={{ left, top, width, height }}>
      <Text allowFontScaling={false} style={textStyle}>
        {box.text}
      </Text>
    </View>
  );
}

/** A scaled picture of the printed `certificate`. */
export function CertificatePreview({ certificate }) {
  const [width, setWidth] = useState(0);
  const boxes = listCertificateTextBoxes(certificate, useCertificateIssuer());
  return (
    <View
      accessible
      role="img"
      aria-label={boxes.map((box) => box.text).join('. ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      // A phone would mirror `left` under a right-to-left layout.
      {...getDirectionProps('ltr')}
    >
      <CertificateArtwork template={certificate.template} />
      {width > 0
        ? boxes.map((box) => (
            <TextBox key={box.name} box={box} scale={width / CERTIFICATE_SIZE.width} />
          ))
        : null}
    </View>
  );
}
