import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from 'rifqa-core/Brand';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { Icon } from '../../../components/display/Icon';
import { useTheme } from '../../../components/layout/ThemedRoot';

const STAR_SQUARE = { x: 74, y: 14, width: 92, height: 92, rx: 14, fill: BRAND_COLORS.gold };
const SPARKLES_PATH =
  'M38 22q1 9 10 10-9 1-10 10-1-9-10-10 9-1 10-10zM204 72q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8z';

/** The honoured student's portrait on a gold star, above the title and their name. */
export function HonourBanner({ post }) {
  const { colors } = useTheme();
  return (
    <View className="rounded-field bg-coin-soft p-4">
      <View aria-hidden className="mb-1 items-center justify-center">
        <Svg width={240} height={120}>
          <Rect {...STAR_SQUARE} />
          <Rect {...STAR_SQUARE} transform="rotate(45 120 60)" />
          <Path d={SPARKLES_PATH} fill={BRAND_COLORS.gold} />
          <Circle cx={22} cy={74} r={3} fill={colors.primary} />
          <Circle cx={46} cy={96} r={4} fill={BRAND_COLORS.gold} />
          <Circle cx={196} cy={24} r={4} fill={colors.primary} />
          <Circle cx={222} cy={48} r={2.5} fill={colors.coin} />
        </Svg>
        <View className="absolute h-[88px] w-[88px] items-center justify-center rounded-full bg-card">
          {post.personId ? (
            <AvatarPortrait avatar={post.personAvatar} size={82} />
          ) : (
            <Icon name="trophy" tone="coin" size={44} />
          )}
        </View>
      </View>
      <AppText role="heading" variant="heading" tone="coin" align="center">
        {post.title}
      </AppText>
      {post.personId ? (
        <AppText variant="strong" align="center">
          {post.personName}
        </AppText>
      ) : null}
    </View>
  );
}
