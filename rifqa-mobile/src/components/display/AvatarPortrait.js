import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderPortraitSvg } from 'rifqa-core/Avatars';

/** The flat portrait of `avatar` (`{ model, colors }`, or null before one is saved). */
export function AvatarPortrait({ avatar, size = 44 }) {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <SvgXml xml={renderPortraitSvg(avatar)} width={size} height={size} />
    </View>
  );
}
