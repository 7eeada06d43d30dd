import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect, SvgXml } from 'react-native-svg';
import { BRAND_COLORS, renderBrandMarkSvg } from 'rifqa-core/Brand';
import { AppText } from '../../../components/display/AppText';

// Below this window height the hero shrinks, so that the form under it stays in view.
const COMPACT_WINDOW_HEIGHT = 760;
const MARK_SVG = renderBrandMarkSvg({
  starColor: BRAND_COLORS.white,
  figureColor: BRAND_COLORS.teal,
});
const TEXT_STYLE = { color: BRAND_COLORS.white };
const TILE_SIZE = 80;
const STAR_PATH = 'M20 3l5 5h7v7l5 5-5 5v7h-7l-5 5-5-5H8v-7l-5-5 5-5V8h7z';
const STAR_PROPS = { d: STAR_PATH, fill: BRAND_COLORS.white, fillOpacity: 0.045 };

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
            <Path {...STAR_PROPS} />
            <Path {...STAR_PROPS} transform={`translate(${TILE_SIZE / 2} ${TILE_SIZE / 2})`} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

/** Rifqa's mark and name above `caption`, in the brand's colours in both themes. */
export function BrandHero({ caption }) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const markSize = isCompact ? 64 : 108;
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-dialog px-5 ${isCompact ? 'py-3' : 'py-8'}`}
      style={{ backgroundColor: BRAND_COLORS.teal }}
    >
      <StarLattice />
      <View aria-hidden>
        <SvgXml xml={MARK_SVG} width={markSize} height={markSize} />
      </View>
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        align="center"
        style={TEXT_STYLE}
      >
        {t('common.appName')}
      </AppText>
      <AppText align="center" style={TEXT_STYLE}>
        {caption}
      </AppText>
    </View>
  );
}
