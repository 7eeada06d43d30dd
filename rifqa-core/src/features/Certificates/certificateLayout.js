import { CERTIFICATE_SIZE, CERTIFICATE_TEMPLATES } from './certificateTemplates.js';

export const CERTIFICATE_LINE_HEIGHT = 1.5;
// In em. They are above the font's averages in both scripts, which leaves room for word wrapping.
const CHARACTER_WIDTH = 0.6;
const CAPITAL_WIDTH = 0.8;
const MIN_FONT_SIZE = 6;

// `offset` moves a box's centre from the page's centre towards the start of the line.
const TEXT_BOXES = {
  associationName: { top: 103, width: 400, height: 27, maxFontSize: 17, isBold: true },
  seasonName: { top: 129, width: 460, height: 20, maxFontSize: 13 },
  title: { top: 152, width: 520, height: 72, maxFontSize: 44, isBold: true },
  introduction: { top: 229, width: 480, height: 24, maxFontSize: 15 },
  personName: { top: 253, width: 496, height: 64, maxFontSize: 38, isBold: true },
  body: { top: 338, width: 490, height: 72, maxFontSize: 16 },
  date: { top: 419, width: 190, height: 38, maxFontSize: 12, offset: 161 },
  dateLabel: { top: 462, width: 190, height: 30, maxFontSize: 12, offset: 161, isBold: true },
  signatory: { top: 462, width: 190, height: 30, maxFontSize: 12, offset: -161, isBold: true },
};

/** Estimates from the character count, because a phone cannot measure text in the print view. */
function fitFontSize(text, { width, height, maxFontSize }) {
  const capitalCount = text.match(/[A-Z]/g)?.length ?? 0;
  const textWidthEm = capitalCount * CAPITAL_WIDTH + (text.length - capitalCount) * CHARACTER_WIDTH;
  const getTextHeight = (fontSize) =>
    Math.ceil((textWidthEm * fontSize) / width) * fontSize * CERTIFICATE_LINE_HEIGHT;
  let fontSize = maxFontSize;
  while (fontSize > MIN_FONT_SIZE && getTextHeight(fontSize) > height) fontSize -= 0.5;
  return fontSize;
}

/**
 * Positions `texts`, which has a string for each key of TEXT_BOXES. The preview and the PDF both
 * centre each text in its returned box. Lengths are in points.
 */
export function layOutCertificate({ template, language }, texts) {
  const { colors } = CERTIFICATE_TEMPLATES[template];
  const startSign = language === 'ar' ? 1 : -1;
  return Object.entries(TEXT_BOXES).map(([name, box]) => {
    const { top, width, height, offset = 0, isBold = false } = box;
    return {
      name,
      text: texts[name],
      left: (CERTIFICATE_SIZE.width - width) / 2 + offset * startSign,
      top,
      width,
      height,
      isBold,
      fontSize: fitFontSize(texts[name], box),
      color: isBold ? colors.primary : colors.ink,
    };
  });
}
