import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, G, Pattern, Rect, SvgXml } from 'react-native-svg';
import { BRAND_COLORS, renderBrandMarkSvg } from 'rifqa-core/Brand';
import { AppText } from '../../../components/display/AppText';

const MARK_SIZE = 96;
const MARK_SVG = renderBrandMarkSvg({
  starColor: BRAND_COLORS.white,
  figureColor: BRAND_COLORS.teal,
});
const TEXT_STYLE = { color: BRAND_COLORS.white };
// Two of these squares make an eight-pointed star whose tips touch the neighbouring tiles' stars.
const TILE_SIZE = 68;
const STAR_SQUARE = { x: 10, y: 10, width: 48, height: 48 };

function StarLattice() {
  const patternId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={TILE_SIZE}
            height={TILE_SIZE}
          >
            <G fill="none" stroke={BRAND_COLORS.white} strokeOpacity={0.08} strokeWidth={1.5}>
              <Rect {...STAR_SQUARE} />
              <Rect {...STAR_SQUARE} transform={`rotate(45 ${TILE_SIZE / 2} ${TILE_SIZE / 2})`} />
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

/** Rifqa's mark and name above `caption`, in the brand's colours in both themes. */
export function BrandHero({ caption, className = '' }) {
  const { t } = useTranslation();
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-dialog p-5 ${className}`}
      style={{ backgroundColor: BRAND_COLORS.teal }}
    >
      <StarLattice />
      <View aria-hidden>
        <SvgXml xml={MARK_SVG} width={MARK_SIZE} height={MARK_SIZE} />
      </View>
      <AppText role="heading" variant="display" align="center" style={TEXT_STYLE}>
        {t('common.appName')}
      </AppText>
      <AppText align="center" style={TEXT_STYLE}>
        {caption}
      </AppText>
    </View>
  );
}
