export { default as PALETTE } from './palette.json';

export const MAX_FONT_SCALE = 1.3;

export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
};

// Arabic glyphs are clipped on phones below a line height of about 1.5.
export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 40, lineHeight: 60 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 25, lineHeight: 38 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 30 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 25 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 20 },
  tag: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11.5, lineHeight: 18 },
};

export const SHADOWS = {
  card: { boxShadow: '0 3px 10px rgba(6, 35, 31, 0.05)' },
  floating: { boxShadow: '0 8px 24px rgba(6, 35, 31, 0.16)' },
};

export const TAB_BAR_HEIGHT = 70;

/** Scanners need dark modules on white in both themes. */
export const QR_COLORS = { module: '#000000', background: '#FFFFFF' };

/** The tinted background that goes with each text tone. */
export const SOFT_BACKGROUND_CLASSES = {
  primary: 'bg-primary-soft',
  coin: 'bg-coin-soft',
  success: 'bg-success-soft',
  danger: 'bg-danger-soft',
  info: 'bg-info-soft',
  muted: 'bg-muted-soft',
};
