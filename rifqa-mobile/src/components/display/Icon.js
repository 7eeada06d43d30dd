import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../layout/ThemedRoot';

const DIRECTIONAL_NAME_PATTERN = /-(back|forward|undo|redo)|^(send|log-)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Ionicon. Directional icons are mirrored in Arabic. */
export function Icon({ name, size = 22, tone = 'text', color }) {
  const { colors, isRtl } = useTheme();
  const style = isRtl && DIRECTIONAL_NAME_PATTERN.test(name) ? MIRRORED_STYLE : undefined;
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={style} />
  );
}
