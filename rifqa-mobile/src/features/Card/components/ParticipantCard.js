import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { G, Rect } from 'react-native-svg';
import { AppText } from '../../../components/display/AppText';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';
import { CodeText } from '../../../components/display/CodeText';
import { QrCode } from '../../../components/display/QrCode';
import { Tag } from '../../../components/display/Tag';
import { useTheme } from '../../../components/layout/ThemedRoot';
import { MAX_FONT_SCALE, SHADOWS } from '../../../constants/theme';

const MIN_QR_SIZE = 160;
const MAX_QR_SIZE = 250;
// The space that the header, the Offline bar, the tab bar and the rest of the card take.
const RESERVED_WIDTH = 120;
const RESERVED_HEIGHT = 240;
const RESERVED_TEXT_HEIGHT = 170;
const MIN_HEIGHT_FOR_STACKED_LAYOUT = 790;

const STARS = [
  { x: 96, y: 10, size: 42 },
  { x: 2, y: 34, size: 22 },
  { x: 4, y: 132, size: 38 },
  { x: 98, y: 126, size: 18 },
];

function StarPattern() {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 140" preserveAspectRatio="xMidYMid slice">
        {STARS.map(({ x, y, size }) => {
          const square = { x: -size / 2, y: -size / 2, width: size, height: size, rx: size / 16 };
          return (
            <G key={y} transform={`translate(${x} ${y})`} fill={colors.onPrimary} opacity={0.08}>
              <Rect {...square} />
              <Rect {...square} transform="rotate(45)" />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

function CardHolder({ person, isStacked }) {
  const { t } = useTranslation();
  return (
    <View className={`items-center ${isStacked ? 'gap-1.5' : 'flex-row gap-3'}`}>
      <View className="rounded-full bg-white p-[3px]">
        <AvatarPortrait avatar={person.avatar} size={isStacked ? 88 : 58} />
      </View>
      <View className={`gap-1 ${isStacked ? 'max-w-full items-center' : 'flex-1'}`}>
        <AppText
          variant={isStacked ? 'title' : 'heading'}
          tone="onPrimary"
          align={isStacked ? 'center' : 'start'}
          numberOfLines={2}
        >
          {person.displayName}
        </AppText>
        <Tag label={person.teamName ?? t('card.noTeam')} dotColor={person.teamColor} />
      </View>
    </View>
  );
}

/** The student's card, sized so that the whole QR is visible without scrolling. */
export function ParticipantCard({ person, token }) {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const reservedHeight =
    RESERVED_HEIGHT + RESERVED_TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const fittingSize = Math.min(width - RESERVED_WIDTH, safeHeight - reservedHeight, MAX_QR_SIZE);

  return (
    <View
      className="w-full max-w-sm gap-3 self-center overflow-hidden rounded-dialog bg-primary px-5 pb-3 pt-4"
      style={SHADOWS.floating}
    >
      <StarPattern />
      <CardHolder person={person} isStacked={safeHeight >= MIN_HEIGHT_FOR_STACKED_LAYOUT} />
      <QrCode value={token} size={Math.max(fittingSize, MIN_QR_SIZE)} label={t('card.qrLabel')} />
      <View className="flex-row flex-wrap items-center justify-center gap-x-3">
        <AppText variant="caption" tone="onPrimary">
          {t('card.number')}
        </AppText>
        <CodeText code={person.cardNumber} tone="onPrimary" />
      </View>
    </View>
  );
}
