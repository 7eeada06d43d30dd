/* eslint-disable react/no-unknown-property -- These elements are three objects, not DOM nodes. */
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { Tag } from '../../../components/display/Tag';
import { buildCharacter } from '../characters';
import { createScenePalette } from './palette';
import { Canvas, isWebGlAvailable, useFrame, useThree } from './renderer';
import { SceneNode } from './SceneNode';
import { createTurntable } from './turntable';

const CAMERA = { position: [0, 0.9, 7.2], fov: 25 };
const DRAG_THRESHOLD_POINTS = 6;
// Not 0: Android may skip drawing a transparent view, and its GL surface needs a first draw.
const HIDDEN_OPACITY = 0.01;

function RotatingCharacter({ avatar, turntable, onFrame }) {
  const groupRef = useRef(null);
  const invalidate = useThree((state) => state.invalidate);
  const character = useMemo(() => buildCharacter(avatar.model), [avatar.model]);

  useEffect(() => turntable.setDragListener(invalidate), [turntable, invalidate]);
  useEffect(() => {
    turntable.resetAngle();
    invalidate();
  }, [turntable, invalidate, avatar.model]);
  useFrame(({ frameloop }, deltaSeconds) => {
    if (frameloop === 'always') turntable.advanceTime(deltaSeconds);
    groupRef.current.rotation.y = turntable.getAngle();
    onFrame?.();
  });

  return (
    <group ref={groupRef} position={[0, -1.1, 0]}>
      <SceneNode key={avatar.model} node={character} palette={createScenePalette(avatar)} />
    </group>
  );
}

/** The draggable 3D preview. It renders `fallback` until its first frame, or without WebGL. */
export default function AvatarScene({ avatar, fallback }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [hasWebGl] = useState(isWebGlAvailable);
  const [turntable] = useState(createTurntable);
  const [hasRendered, setHasRendered] = useState(false);
  if (!hasWebGl) return fallback;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS])
    .onChange((event) => turntable.applyDrag(event.changeX))
    .onFinalize(() => turntable.endDrag());

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} className="absolute inset-0">
        <View style={{ flex: 1, pointerEvents: 'none', opacity: hasRendered ? 1 : HIDDEN_OPACITY }}>
          <Canvas flat camera={CAMERA} frameloop={isMotionReduced ? 'demand' : 'always'}>
            <hemisphereLight args={['#FFFFFF', '#DDCFCB', 2.3]} />
            <directionalLight position={[-3, 4, 6]} intensity={1.3} color="#FFF6EA" />
            <directionalLight position={[5, 2, -4]} intensity={0.9} color="#DCEBFF" />
            <RotatingCharacter
              avatar={avatar}
              turntable={turntable}
              onFrame={hasRendered ? null : () => setHasRendered(true)}
            />
          </Canvas>
        </View>
        {hasRendered ? (
          <View className="absolute bottom-3 start-3">
            <Tag tone="muted" icon="swap-horizontal" label={t('avatars.dragHint')} />
          </View>
        ) : (
          <View className="absolute inset-0 items-center justify-center">{fallback}</View>
        )}
      </View>
    </GestureDetector>
  );
}
