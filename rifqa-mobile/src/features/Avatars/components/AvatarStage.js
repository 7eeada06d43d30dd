import { Component, lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { lightenColor, resolveAvatarColors } from 'rifqa-core/Avatars';
import { AvatarPortrait } from '../../../components/display/AvatarPortrait';

const WINDOW_HEIGHT_RATIO = 0.38;
const MAX_HEIGHT = 400;

const AvatarScene = lazy(() => import('../scene/AvatarScene'));

/** Renders `fallback` when the 3D code fails to load or its GL context fails. */
class SceneErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? this.props.fallback : this.props.children;
  }
}

/** Shows `avatar` in 3D, and as its flat portrait until, or unless, that is possible. */
export function AvatarStage({ avatar }) {
  const { t } = useTranslation();
  const height = Math.min(useWindowDimensions().height * WINDOW_HEIGHT_RATIO, MAX_HEIGHT);
  const { background } = resolveAvatarColors(avatar);
  const portrait = <AvatarPortrait avatar={avatar} size={height * 0.7} />;

  return (
    <View
      accessible
      role="img"
      aria-label={t('avatars.preview', { name: t(`avatars.models.${avatar.model}.name`) })}
      className="items-center justify-center overflow-hidden rounded-dialog"
      style={{ height, backgroundColor: background }}
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Circle cx="50%" cy="50%" r={height * 0.6} fill={lightenColor(background, 0.1)} />
          <Circle cx="50%" cy="50%" r={height * 0.42} fill={lightenColor(background, 0.22)} />
        </Svg>
      </View>
      <SceneErrorBoundary fallback={portrait}>
        <Suspense fallback={portrait}>
          <AvatarScene avatar={avatar} fallback={portrait} />
        </Suspense>
      </SceneErrorBoundary>
    </View>
  );
}
