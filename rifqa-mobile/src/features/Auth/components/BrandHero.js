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
const TILE_SIZE = 68;
// An eight-pointed star whose tips touch those of the neighbouring tiles.
const STAR_PATH = 'M34 0l10 10h14v14l10 10-10 10v14H44L34 68 24 58H10V44L0 34l10-10V10h14z';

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
            <Path
              d={STAR_PATH}
              fill={BRAND_COLORS.white}
              fillOpacity={0.03}
              stroke={BRAND_COLORS.white}
              strokeOpacity={0.07}
            />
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
