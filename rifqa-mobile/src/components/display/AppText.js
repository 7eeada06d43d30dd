import { Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../constants/theme';
import { getTextAlign } from '../../services/appearance';
import { useTheme } from '../layout/ThemedRoot';

/** `variant` is a key of TEXT_VARIANTS, `tone` a palette token, `align` start, center or end. */
export function AppText({ variant = 'body', tone = 'text', align = 'start', style, ...props }) {
  const { colors, isRtl } = useTheme();
  const textStyle = {
    ...TEXT_VARIANTS[variant],
    color: colors[tone],
    textAlign: getTextAlign(align, isRtl),
    ...style,
  };
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={textStyle} {...props} />;
}
